import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';

const PLACEHOLDER_OPACITIES = [0.8, 0.5, 0.25];

/** Still placeholders: a local read is over before a spinner could be noticed. */
export function LoadingState() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.container}>
      {PLACEHOLDER_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.placeholder, { opacity }]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.screenEdge, paddingTop: SPACING.md },
  placeholder: { height: 104, borderRadius: RADII.card, backgroundColor: colors.surfaceContainer },
}));
