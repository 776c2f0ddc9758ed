import type { CodeBlock, ImageBlock, TableBlock, TableCell } from '@/types/article';
import { splitIntoChunks } from '@/utils/collections';
import { collapseWhitespace, sanitizeText } from '@/utils/text';

import { resolveHttpUrl } from '../previews/resolve-url';
import { getCellText } from './article-text';

export const TEXT_NODE = 3;

/** A block is one list row, so long listings and tables are split to keep them virtualized. */
const MAX_LINES_PER_BLOCK = 80;
const MAX_ROWS_PER_BLOCK = 40;
const MAX_COLUMN_COUNT = 12;
const MAX_CELL_LENGTH = 400;
/** Anything smaller is an icon or a tracking pixel. */
const MIN_IMAGE_SIZE = 48;
const LINE_ELEMENTS = new Set(['div', 'li']);

/** linkedom keeps the case of attribute names, and old pages write them in upper case. */
export function getAttribute(element: Element, name: string): string | null {
  return element.getAttribute(name) ?? element.getAttribute(name.toUpperCase());
}

/** As `textContent`, but keeps line breaks. */
export function getElementText(node: Node): string {
  if (node.nodeType === TEXT_NODE) return node.textContent ?? '';
  const { localName } = node as Element;
  if (localName === 'br') return '\n';
  const text = [...node.childNodes].map(getElementText).join('');
  // Readability turns two consecutive `<br>` into the start of a paragraph, even in code.
  if (localName === 'p') return node.previousSibling ? `\n\n${text}` : text;
  return LINE_ELEMENTS.has(localName) && !text.endsWith('\n') ? `${text}\n` : text;
}

export function buildCodeBlocks(element: Element): CodeBlock[] {
  const lines = sanitizeText(getElementText(element)).trimEnd().split(/\r?\n/);
  const firstLineIndex = lines.findIndex((line) => line.trim() !== '');
  if (firstLineIndex === -1) return [];
  return splitIntoChunks(lines.slice(firstLineIndex), MAX_LINES_PER_BLOCK).map((chunk) => ({
    type: 'code',
    text: chunk.join('\n'),
  }));
}

export function buildImageBlock(element: Element, baseUrl: string): ImageBlock | null {
  const sizes = ['width', 'height'].map((name) => Number(getAttribute(element, name) || NaN));
  if (sizes.some((size) => size < MIN_IMAGE_SIZE)) return null;
  const url = getImageUrl(element, baseUrl);
  const altText = collapseWhitespace(getAttribute(element, 'alt') ?? '');
  return url === null ? null : { type: 'image', url, altText, caption: '' };
}

/** Returns null for a table that lays out a page, or that is too complex to draw as a grid. */
export function buildTableBlocks(table: Element, baseUrl: string): TableBlock[] | null {
  if (table.querySelector('table, pre')) return null;
  const rowElements = [...table.querySelectorAll('tr')].filter((row) => row.children.length > 0);
  const rows = rowElements.map((row) =>
    [...row.children].flatMap((cell) => buildCells(cell, baseUrl)),
  );
  const columnCount = rows.reduce((count, cells) => Math.max(count, cells.length), 0);
  const hasLongCell = rows.flat().some((cell) => getCellText(cell).length > MAX_CELL_LENGTH);
  if (rows.length < 2 || columnCount < 2 || columnCount > MAX_COLUMN_COUNT || hasLongCell) {
    return null;
  }

  const firstCells = [...(rowElements[0]?.children ?? [])];
  const hasHeader = firstCells.at(-1)?.localName === 'th';
  const paddedRows = rows.map((cells) => padCells(cells, columnCount));
  return splitIntoChunks(paddedRows, MAX_ROWS_PER_BLOCK).map((chunk, index) => ({
    type: 'table',
    hasHeader: hasHeader && index === 0,
    rows: chunk,
  }));
}

/** Returns one cell for each column that `element` spans. */
function buildCells(element: Element, baseUrl: string): TableCell[] {
  const icon = element.querySelector('img');
  const text =
    collapseWhitespace(getElementText(element)) ||
    collapseWhitespace(icon?.getAttribute('alt') ?? '');
  const iconUrl = icon && text === '' ? getImageUrl(icon, baseUrl) : null;
  const columnSpan = Math.min(Number(getAttribute(element, 'colspan')) || 1, MAX_COLUMN_COUNT);
  return padCells([iconUrl === null ? text : { iconUrl }], Math.max(1, columnSpan));
}

function padCells(cells: TableCell[], columnCount: number): TableCell[] {
  return Array.from({ length: columnCount }, (_, index) => cells[index] ?? '');
}

// With lazy loading, `src` is a placeholder.
function getImageUrl(image: Element, baseUrl: string): string | null {
  return (
    resolveHttpUrl(image.getAttribute('data-src'), baseUrl) ??
    resolveHttpUrl(getAttribute(image, 'src'), baseUrl) ??
    resolveHttpUrl(image.getAttribute('srcset')?.trim().split(/,?\s/)[0], baseUrl)
  );
}
