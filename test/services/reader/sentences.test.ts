import { assert, property, string } from 'fast-check';

import { locateHighlights } from '@/services/reader/locate-highlights';
import { findNextSentence, getSentences } from '@/services/reader/sentences';
import { getTextSpans } from '@/services/reader/text-spans';
import type { ArticleBlock, Highlight } from '@/types/article';

const splitText = (text: string) => getSentences(text, 0).map((sentence) => sentence.text);
const buildParagraph = (text: string): ArticleBlock => ({ type: 'paragraph', text });

describe('getSentences', () => {
  it.each([
    ['“Go on.” She did.[2] Why?', ['“Go on.”', 'She did.[2]', 'Why?']],
    ['Dr. J. Byrne paid 3.50 for it. Fine.', ['Dr. J. Byrne paid 3.50 for it.', 'Fine.']],
    ['Hedges, walls etc. line it.', ['Hedges, walls etc. line it.']],
    ['朝です。「歩こう！」雨です', ['朝です。', '「歩こう！」', '雨です']],
    ['One line\nand another', ['One line', 'and another']],
  ])('splits %j', (text, expected) => {
    expect(splitText(text)).toEqual(expected);
  });

  it('limits unpunctuated text to 2,000 characters a sentence', () => {
    expect(splitText('a'.repeat(4500)).map((text) => text.length)).toEqual([2000, 2000, 500]);
  });

  it('loses no visible character', () => {
    const removeWhitespace = (text: string) => text.replace(/\s/g, '');

    assert(
      property(string({ unit: 'grapheme-ascii', maxLength: 200 }), (text) => {
        expect(removeWhitespace(splitText(text).join(''))).toBe(removeWhitespace(text));
      }),
    );
  });
});

describe('findNextSentence', () => {
  it('passes over code to the next paragraph', () => {
    const blocks: ArticleBlock[] = [
      buildParagraph('A b.'),
      { type: 'code', text: 'x' },
      buildParagraph('C d.'),
    ];

    expect(findNextSentence(blocks, 0, 4)).toMatchObject({ blockIndex: 2, text: 'C d.' });
  });
});

describe('getTextSpans', () => {
  it('splits where overlapping marks start and end', () => {
    const marks = [
      { type: 'bold', start: 0, end: 4 },
      { type: 'highlight', start: 2, end: 9 },
    ] as const;

    const spans = getTextSpans('abcdefghi', [...marks], 1, 6);

    expect(spans.map((span) => [span.text, ...span.marks.map((mark) => mark.type)])).toEqual([
      ['b', 'bold'],
      ['cd', 'bold', 'highlight'],
      ['ef', 'highlight'],
    ]);
  });
});

describe('locateHighlights', () => {
  const highlight: Highlight = {
    id: 'highlight',
    itemId: 'item',
    blockIndex: 0,
    startOffset: 0,
    endOffset: 8,
    text: 'Walk on.',
    createdAt: '2027-03-01T12:00:00.000Z',
  };

  it('follows text that moved in a replaced article', () => {
    const blocks = [buildParagraph('A new opening.'), buildParagraph('Rest. Walk on.')];

    expect(locateHighlights(blocks, [highlight])).toMatchObject([
      { blockIndex: 1, startOffset: 6, endOffset: 14 },
    ]);
  });

  it('leaves out a highlight whose text is gone', () => {
    expect(locateHighlights([buildParagraph('A new opening.')], [highlight])).toEqual([]);
  });
});
