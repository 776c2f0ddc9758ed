import type { ArticleBlock, TextBlock, TextRange } from '@/types/article';
import { truncateText } from '@/utils/text';

/** Keeps one utterance under Android's limit, however the text is punctuated. */
const MAX_SENTENCE_LENGTH = 2000;
// Hermes has no Intl.Segmenter. A terminator takes its closing quotes and footnote marks along.
const BOUNDARY_PATTERN = /[.!?…؟।]["'”’»)]*(?:\[\d+\])*\s+|[。！？]+[」』”）]*\s*|\n\s*/g;
const ABBREVIATION_PATTERN = /(?:^|[\s(.])(?:\p{Lu}|Mr|Mrs|Ms|Dr|Prof|St|Jr|No|vs|e\.g|i\.e)\.$/u;
const ABBREVIATION_WINDOW_LENGTH = 6;
const LOWER_CASE_PATTERN = /\p{Ll}/u;

export function isTextBlock(block: ArticleBlock): block is TextBlock {
  return block.type !== 'image' && block.type !== 'table' && block.type !== 'code';
}

/** Returns the sentences of a block's `text`, without the whitespace between them. */
export function getSentences(text: string, blockIndex: number): TextRange[] {
  const sentences: TextRange[] = [];
  let startOffset = 0;
  for (const boundary of [...getBoundaries(text), text.length]) {
    while (startOffset < boundary) {
      const source = truncateText(text.slice(startOffset, boundary), MAX_SENTENCE_LENGTH);
      const sentence = source.trimEnd();
      const endOffset = startOffset + sentence.length;
      if (sentence !== '') sentences.push({ blockIndex, startOffset, endOffset, text: sentence });
      startOffset += source.length;
    }
  }
  return sentences;
}

/** Returns the first sentence in or after `blockIndex`, from `offset` in that block. */
export function findNextSentence(blocks: ArticleBlock[], blockIndex: number, offset = 0) {
  for (let index = blockIndex; index < blocks.length; index += 1) {
    const minOffset = index === blockIndex ? offset : 0;
    const sentence = getBlockSentences(blocks, index).find(
      ({ startOffset }) => startOffset >= minOffset,
    );
    if (sentence) return sentence;
  }
  return null;
}

/** Returns the first sentence of the nearest text block before `blockIndex`. */
export function findPreviousParagraph(blocks: ArticleBlock[], blockIndex: number) {
  for (let index = blockIndex - 1; index >= 0; index -= 1) {
    const [sentence] = getBlockSentences(blocks, index);
    if (sentence) return sentence;
  }
  return null;
}

function getBlockSentences(blocks: ArticleBlock[], blockIndex: number): TextRange[] {
  const block = blocks[blockIndex];
  return block && isTextBlock(block) ? getSentences(block.text, blockIndex) : [];
}

function getBoundaries(text: string): number[] {
  return [...text.matchAll(BOUNDARY_PATTERN)].flatMap(({ 0: match, index }) => {
    const boundary = index + match.length;
    const ending = text.slice(Math.max(0, index - ABBREVIATION_WINDOW_LENGTH), index + 1);
    const isContinued =
      ABBREVIATION_PATTERN.test(ending) || LOWER_CASE_PATTERN.test(text.charAt(boundary));
    return isContinued && !/[\n。！？]/.test(match) ? [] : [boundary];
  });
}
