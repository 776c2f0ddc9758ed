import type { MatchRange, Snippet } from '@/types/search';
import { foldText, isUnspaced, SEGMENT_PATTERN } from '@/utils/search-text';
import { collapseWhitespace } from '@/utils/text';

const SNIPPET_LEAD_LENGTH = 24;
const SNIPPET_LENGTH = 120;

/** Returns the ranges of `text` that the folded `querySegments` match, in order. */
export function findMatchRanges(text: string, querySegments: string[]): MatchRange[] {
  return [...text.matchAll(SEGMENT_PATTERN)].flatMap((match) =>
    findSegmentRanges(match[0], match.index, querySegments),
  );
}

/** Returns an excerpt around the first match, or null if `text` has none. */
export function buildSnippet(text: string, querySegments: string[]): Snippet | null {
  const matchStart = findFirstMatchStart(text, querySegments);
  if (matchStart === null) return null;

  const start = Math.max(0, matchStart - SNIPPET_LEAD_LENGTH);
  const end = start + SNIPPET_LENGTH;
  const lead = text.slice(start, matchStart);
  const rest = text.slice(matchStart, end);
  // A cut can leave part of a word or of a surrogate pair.
  const excerpt = collapseWhitespace(
    (start > 0 ? `…${lead.replace(/^\S*\s+|^[\uDC00-\uDFFF]/, '')}` : lead) +
      (end < text.length ? `${rest.replace(/\s+\S*$|[\uD800-\uDBFF]$/, '')}…` : rest),
  );
  return { text: excerpt, ranges: findMatchRanges(excerpt, querySegments) };
}

function findFirstMatchStart(text: string, querySegments: string[]): number | null {
  for (const paragraph of text.matchAll(/.+/g)) {
    // Folding a whole paragraph is much cheaper than folding each of its words.
    const foldedParagraph = foldText(paragraph[0]);
    if (!querySegments.some((segment) => foldedParagraph.includes(segment))) continue;
    const [range] = findMatchRanges(paragraph[0], querySegments);
    if (range) return paragraph.index + range.start;
  }
  return null;
}

function findSegmentRanges(segment: string, offset: number, querySegments: string[]): MatchRange[] {
  const foldedSegment = foldText(segment);
  const wholeRange = { start: offset, end: offset + segment.length };
  if (!isUnspaced(segment)) {
    return querySegments.some((prefix) => foldedSegment.startsWith(prefix)) ? [wholeRange] : [];
  }

  const ranges: MatchRange[] = [];
  for (let index = 0; index < foldedSegment.length; index += 1) {
    const match = querySegments.find((query) => foldedSegment.startsWith(query, index));
    if (!match) continue;
    // Offsets in the folded segment are valid only if folding kept its length.
    if (foldedSegment.length !== segment.length) return [wholeRange];
    ranges.push({ start: offset + index, end: offset + index + match.length });
    index += match.length - 1;
  }
  return ranges;
}
