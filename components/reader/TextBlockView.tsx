import { Pressable, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';
import { getSentences } from '@/services/reader/sentences';
import { getTextSpans, type SpanMark } from '@/services/reader/text-spans';
import type { TextBlock, TextRange } from '@/types/article';

import { Text } from '../ui/Text';
import { useArticleTypography } from './article-typography';
import { SentenceText } from './SentenceText';

const ACCESSIBILITY_ACTIONS = [{ name: 'select', label: 'Highlight or copy a sentence' }];
/** Each block holds the gap above it, as a multiple of the font size. */
const GAP_RATIOS = { heading: 1.5, paragraph: 1, quote: 1, listItem: 0.5 };

interface TextBlockViewProps {
  block: TextBlock;
  blockIndex: number;
  /** Those of the whole article. */
  highlights: TextRange[];
  spokenSentence: TextRange | null;
  /** Receives one sentence, or all of the block's if the user has yet to choose. */
  onSelect: (sentences: TextRange[]) => void;
}

export function TextBlockView(props: TextBlockViewProps) {
  const { block, blockIndex, highlights, spokenSentence, onSelect } = props;
  const styles = useStyles();
  const typography = useArticleTypography();
  const { fontSize } = typography;
  const sentences = getSentences(block.text, blockIndex);

  const toMarks = (type: 'highlight' | 'spoken', ranges: TextRange[]): SpanMark[] =>
    ranges
      .filter((range) => range.blockIndex === blockIndex)
      .map((range) => ({ type, start: range.startOffset, end: range.endOffset }));
  const marks = [
    ...(block.marks ?? []),
    ...toMarks('highlight', highlights),
    ...toMarks('spoken', spokenSentence ? [spokenSentence] : []),
  ];

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={() => onSelect(sentences)}
      style={[typography.row, { paddingTop: fontSize * GAP_RATIOS[block.type] }]}
    >
      {block.type === 'quote' && <View style={styles.quoteBar} />}
      {block.type === 'listItem' && (
        <>
          <View style={{ width: block.depth * fontSize }} />
          <Text
            color="onSurfaceVariant"
            style={[typography.body, styles.marker, { minWidth: fontSize * 1.6 }]}
          >
            {block.marker}
          </Text>
        </>
      )}
      <Text
        role={block.type === 'heading' ? 'heading' : undefined}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onSelect(sentences)}
        style={[typography[getStyleName(block)], styles.text]}
      >
        {sentences.map((sentence, index) => {
          const end = sentences[index + 1]?.startOffset ?? block.text.length;
          return (
            <SentenceText
              key={sentence.startOffset}
              spans={getTextSpans(block.text, marks, sentence.startOffset, end)}
              onLongPress={() => onSelect([sentence])}
            />
          );
        })}
      </Text>
    </Pressable>
  );
}

function getStyleName(block: TextBlock) {
  if (block.type === 'heading') return `heading${block.level}` as const;
  return block.type === 'quote' ? 'quote' : 'body';
}

const useStyles = createStylesHook((colors) => ({
  text: { flex: 1 },
  marker: { paddingHorizontal: SPACING.xs, textAlign: 'center' },
  quoteBar: {
    width: 3,
    marginHorizontal: SPACING.md,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
}));
