import type { ArticleBlock, TableCell } from '@/types/article';
import { isUnspaced } from '@/utils/search-text';

/** About two characters of Chinese, Japanese or Thai take as long to read as an English word. */
const CHARACTERS_PER_UNSPACED_WORD = 2;
const DIRECTION_SAMPLE_LENGTH = 1000;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/g;

export function getPlainText(blocks: ArticleBlock[]): string {
  return blocks.map(getBlockText).filter(Boolean).join('\n\n');
}

export function countWords(text: string): number {
  const words = text.match(/\S+/g) ?? [];
  if (!isUnspaced(text)) return words.length;
  const getWeight = (word: string) =>
    isUnspaced(word) ? Math.ceil(word.length / CHARACTERS_PER_UNSPACED_WORD) : 1;
  return words.reduce((sum, word) => sum + getWeight(word), 0);
}

/** Many Arabic and Hebrew pages set their direction only in CSS. */
export function isMostlyRightToLeft(text: string): boolean {
  const sample = text.slice(0, DIRECTION_SAMPLE_LENGTH).replace(/\s/g, '');
  return (sample.match(RIGHT_TO_LEFT_PATTERN)?.length ?? 0) > sample.length / 2;
}

export function getCellText(cell: TableCell): string {
  return typeof cell === 'string' ? cell : '';
}

function getBlockText(block: ArticleBlock): string {
  if (block.type === 'image') return block.caption;
  if (block.type === 'table')
    return block.rows.map((cells) => cells.map(getCellText).join('\t')).join('\n');
  return block.text;
}
