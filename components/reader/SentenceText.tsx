import { Text } from 'react-native';

import { FONTS } from '@/constants/typography';
import { useReaderActions } from '@/hooks/use-reader';
import { createStylesHook } from '@/hooks/use-theme';
import type { TextSpan } from '@/services/reader/text-spans';

import { MONOSPACE_FONT, useArticleTypography } from './article-typography';

interface SentenceTextProps {
  spans: TextSpan[];
  onLongPress: () => void;
}

/** Nested in a block's text, whose font and colour it inherits. */
export function SentenceText({ spans, onLongPress }: SentenceTextProps) {
  const styles = useStyles();
  const { inlineCode } = useArticleTypography();
  const { openUrl } = useReaderActions();

  function renderSpan({ start, text, marks }: TextSpan) {
    if (marks.length === 0) return text;
    const link = marks.find((mark) => mark.type === 'link');
    const linkProps = link && {
      role: 'link' as const,
      onPress: () => openUrl(link.url),
      onLongPress,
    };
    return (
      <Text
        key={start}
        style={marks.map(({ type }) => [styles[type], type === 'code' && inlineCode])}
        {...linkProps}
      >
        {text}
      </Text>
    );
  }

  // Without a role, React Native announces any pressable text as a link.
  return (
    <Text role="none" suppressHighlighting onLongPress={onLongPress}>
      {spans.map(renderSpan)}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  bold: { fontFamily: FONTS.serifSemiBold },
  italic: { fontFamily: FONTS.serifItalic },
  code: { fontFamily: MONOSPACE_FONT, backgroundColor: colors.surfaceContainer },
  link: { color: colors.primary, textDecorationLine: 'underline' },
  highlight: { backgroundColor: colors.tertiaryContainer },
  spoken: { backgroundColor: colors.primaryContainer },
}));
