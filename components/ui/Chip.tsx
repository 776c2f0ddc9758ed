import { getHitSlop, RADII, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 32;

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, role = 'button', isSelected = false, icon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      hitSlop={{ top: getHitSlop(CHIP_HEIGHT), bottom: getHitSlop(CHIP_HEIGHT) }}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="labelSmall" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
