import { Text as NativeText } from 'react-native';

import { createStylesHook } from '@/hooks/use-theme';
import type { MatchRange } from '@/types/search';

import { Text, type TextProps } from './Text';

interface MarkedTextProps extends TextProps {
  text: string;
  /** In order and without overlaps. */
  ranges?: MatchRange[];
}

export function MarkedText({ text, ranges = [], ...textProps }: MarkedTextProps) {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end ?? 0, start),
        <NativeText key={start} style={styles.mark}>
          {text.slice(start, end)}
        </NativeText>,
      ])}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: { backgroundColor: colors.tertiaryContainer, color: colors.onTertiaryContainer },
}));
