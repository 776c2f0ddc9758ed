import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function Text({ variant = 'body', color = 'onSurface', style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
