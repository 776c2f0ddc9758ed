import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { getHitSlop, RADII } from '@/constants/spacing';
import { useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  background?: ColorRole;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, color, background, size = 40, isDisabled } = props;
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      hitSlop={getHitSlop(size)}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
