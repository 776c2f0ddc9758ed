import type { CodeBlock, ImageBlock, TableBlock } from '@/types/article';
import { splitIntoChunks } from '@/utils/collections';
import { collapseWhitespace, sanitizeText } from '@/utils/text';

import { resolveHttpUrl } from '../previews/resolve-url';

export const TEXT_NODE = 3;

/** A block is one list row, so long listings and tables are split to keep them virtualized. */
const MAX_LINES_PER_BLOCK = 80;
const MAX_ROWS_PER_BLOCK = 40;
const MAX_COLUMN_COUNT = 12;
const MAX_CELL_LENGTH = 400;
/** Anything smaller is an icon or a tracking pixel. */
const MIN_IMAGE_SIZE = 48;
const LINE_ELEMENTS = new Set(['p', 'div', 'li']);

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
  // With lazy loading, `src` is a placeholder.
  const url =
    resolveHttpUrl(element.getAttribute('data-src'), baseUrl) ??
    resolveHttpUrl(getAttribute(element, 'src'), baseUrl) ??
    resolveHttpUrl(element.getAttribute('srcset')?.trim().split(/,?\s/)[0], baseUrl);
  const altText = collapseWhitespace(getAttribute(element, 'alt') ?? '');
  return url === null ? null : { type: 'image', url, altText, caption: '' };
}

/** Returns null for a table that lays out a page, or that is too complex to draw as a grid. */
export function buildTableBlocks(table: Element): TableBlock[] | null {
  if (table.querySelector('table, pre')) return null;
  const rowElements = [...table.querySelectorAll('tr')].filter((row) => row.children.length > 0);
  const rows = rowElements.map((row) => [...row.children].flatMap(getCellTexts));
  const columnCount = rows.reduce((count, cells) => Math.max(count, cells.length), 0);
  const hasLongCell = rows.some((cells) => cells.some((cell) => cell.length > MAX_CELL_LENGTH));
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

function getCellTexts(cell: Element): string[] {
  // A cell that holds only an icon is described by that icon's alternative text.
  const text =
    collapseWhitespace(getElementText(cell)) ||
    collapseWhitespace(cell.querySelector('img')?.getAttribute('alt') ?? '');
  const columnSpan = Math.min(Number(getAttribute(cell, 'colspan')) || 1, MAX_COLUMN_COUNT);
  return padCells([text], Math.max(1, columnSpan));
}

function padCells(cells: string[], columnCount: number): string[] {
  return Array.from({ length: columnCount }, (_, index) => cells[index] ?? '');
}
