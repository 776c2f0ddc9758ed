import { Text as NativeText } from 'react-native';

import { FONTS } from '@/constants/typography';
import { createStylesHook } from '@/hooks/use-theme';

import { Text } from '../ui/Text';

/** A sentence from an article, shown outside it. */
export function Quotation({ text, isHighlighted }: { text: string; isHighlighted: boolean }) {
  const styles = useStyles();
  return (
    <Text style={styles.text}>
      <NativeText style={isHighlighted && styles.highlight}>{text}</NativeText>
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  text: { flexShrink: 1, fontFamily: FONTS.serif, lineHeight: 24 },
  highlight: { backgroundColor: colors.tertiaryContainer },
}));
