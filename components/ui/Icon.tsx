import Feather from '@expo/vector-icons/Feather';

import type { ColorRole } from '@/constants/colors';
import { useColors } from '@/hooks/use-theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 20, color = 'onSurface' }: IconProps) {
  const colors = useColors();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
