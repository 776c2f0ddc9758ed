/** Removes NUL, at which iOS truncates a bound SQL string. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\u0000', '');
}

export function collapseWhitespace(text: string): string {
  return sanitizeText(text).replace(/\s+/g, ' ').trim();
}

/** Shortens `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Formats "1 item" or "2 items". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Pads `value` to two digits. */
export function padNumber(value: string | number): string {
  return String(value).padStart(2, '0');
}
