import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 64;

/** The height from the bottom edge that the + button or a bottom bar can cover. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + SPACING.lg + BUTTON_SIZE + SPACING.lg;
}

export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <View style={[styles.anchor, { bottom }]}>
      <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
        <Icon name="plus" size={28} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: { position: 'absolute', alignSelf: 'center' },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
