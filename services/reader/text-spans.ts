import type { TextMark } from '@/types/article';
import { removeDuplicates } from '@/utils/collections';

export type SpanMark = TextMark | { type: 'highlight' | 'spoken'; start: number; end: number };

export interface TextSpan {
  start: number;
  text: string;
  marks: SpanMark[];
}

/** Splits `text` from `start` to `end` into the spans in which the same marks apply throughout. */
export function getTextSpans(text: string, marks: SpanMark[], start: number, end: number) {
  const overlappingMarks = marks.filter((mark) => mark.start < end && mark.end > start);
  const innerOffsets = overlappingMarks
    .flatMap((mark) => [mark.start, mark.end])
    .filter((offset) => offset > start && offset < end);
  const offsets = removeDuplicates([start, ...innerOffsets]).sort((a, b) => a - b);
  return offsets.map((offset, index): TextSpan => ({
    start: offset,
    text: text.slice(offset, offsets[index + 1] ?? end),
    marks: overlappingMarks.filter((mark) => mark.start <= offset && offset < mark.end),
  }));
}
