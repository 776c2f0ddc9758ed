import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { background: 'primary', content: 'onPrimary' },
  outlined: { border: 'outline', content: 'primary' },
  text: { content: 'primary' },
  snooze: { background: 'tertiaryContainer', content: 'onTertiaryContainer' },
  success: { background: 'successContainer', content: 'onSuccessContainer' },
  destructive: { background: 'errorContainer', content: 'onErrorContainer' },
} as const satisfies Record<string, ButtonColors>;

interface ButtonColors {
  background?: ColorRole;
  border?: ColorRole;
  content: ColorRole;
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background, border, content }: ButtonColors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={content} />}
      <Text variant="button" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
