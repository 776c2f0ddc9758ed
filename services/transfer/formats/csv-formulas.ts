/**
 * Matches a cell that a spreadsheet would run, which export prefixes with an apostrophe. It also
 * matches one that already starts with apostrophes, so that the prefix is always reversible.
 */
export const FORMULA_PATTERN = /^'*(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
