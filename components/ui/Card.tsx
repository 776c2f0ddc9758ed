import { View, type ViewProps } from 'react-native';

import { RADII } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

/** The bar at a card's leading edge, in its bucket's colour. */
export function ColorBar({ color }: { color?: string }) {
  const styles = useStyles();
  return <View style={[styles.bar, color !== undefined && { backgroundColor: color }]} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surfaceContainerLow,
    borderColor: colors.outlineVariant,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: 2, backgroundColor: colors.outlineVariant },
}));
