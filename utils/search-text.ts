/** Accents, Hebrew and Arabic vowel points, tatweel, joiners and variation selectors. */
const OPTIONAL_MARK_PATTERN =
  /[\u0300-\u036F]|[\u0591-\u05BD]|[\u05C1-\u05C7]|[\u064B-\u065F]|[\uFE00-\uFE0F]|\u05BF|\u0670|\u0640|\u00AD|\u200C|\u200D/g;

/** Letters that have no Unicode decomposition but are commonly typed as another. */
// prettier-ignore
const LETTER_FOLDINGS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ς: 'σ',
  ى: 'ي', ی: 'ي', ک: 'ك', ة: 'ه',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDINGS).join('')}]`, 'g');
const NON_ASCII_PATTERN = /[^\t-~]/;

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, where spaces do not delimit words. */
const UNSPACED_RANGES =
  '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3005\\u3041-\\u30FA\\u30FC-\\u30FF' +
  '\\u3400-\\u9FFF\\uAC00-\\uD7AF\\uF900-\\uFAFF\\uFF66-\\uFF9F\\u{20000}-\\u{3134F}';
const UNSPACED_PATTERN = new RegExp(`[${UNSPACED_RANGES}]`, 'u');

/** A segment is a run of unspaced script, a word, or a symbol such as an emoji. */
export const SEGMENT_PATTERN = new RegExp(
  `[${UNSPACED_RANGES}]+|(?:(?![${UNSPACED_RANGES}])[\\p{L}\\p{N}\\p{M}\\u00AD\\u200C])+|\\p{So}`,
  'gu',
);

const NGRAM_LENGTH = 3;

/** Folds case, accents and compatibility forms. Applied to indexed text and to queries alike. */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDINGS[letter] ?? letter)
    .normalize('NFC');
}

export function isUnspaced(segment: string): boolean {
  return UNSPACED_PATTERN.test(segment);
}

/** Returns the distinct folded segments of `text`. */
export function getSegments(text: string): string[] {
  return [...new Set(foldText(text).match(SEGMENT_PATTERN))];
}

/** Unspaced script yields an n-gram at every position, so a prefix query finds any substring. */
export function getTokens(segment: string): string[] {
  if (!isUnspaced(segment)) return [segment];
  const characters = [...segment];
  return characters.map((_, index) => characters.slice(index, index + NGRAM_LENGTH).join(''));
}
