import type { ArticleBlock, Highlight } from '@/types/article';

import { isTextBlock } from './sentences';

/**
 * Returns `highlights` at the ranges where their text now stands, since an import or a new fetch
 * can replace the article. One whose text is gone is left out; Item detail still lists it.
 */
export function locateHighlights(blocks: ArticleBlock[], highlights: Highlight[]): Highlight[] {
  if (highlights.length === 0) return [];
  const texts = blocks.map((block) => (isTextBlock(block) ? block.text : ''));
  return highlights.flatMap((highlight) => {
    const { text } = highlight;
    if (texts[highlight.blockIndex]?.slice(highlight.startOffset, highlight.endOffset) === text) {
      return [highlight];
    }
    const blockIndex = texts.findIndex((blockText) => blockText.includes(text));
    const startOffset = texts[blockIndex]?.indexOf(text);
    if (startOffset === undefined) return [];
    return [{ ...highlight, blockIndex, startOffset, endOffset: startOffset + text.length }];
  });
}
