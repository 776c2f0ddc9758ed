import { MAX_LIST_DEPTH } from '@/constants/content-limits';
import type { ArticleBlock, TextBlockStyle } from '@/types/article';
import { collapseWhitespace } from '@/utils/text';

import { resolveHttpUrl } from '../previews/resolve-url';
import {
  buildCodeBlocks,
  buildImageBlock,
  buildTableBlocks,
  getAttribute,
  getElementText,
  TEXT_NODE,
} from './element-blocks';
import { createMarkedTextBuilder, type MarkStyle } from './marked-text-builder';

const ELEMENT_NODE = 1;
/** A longer block ends at its next `<br>`. */
const MAX_BLOCK_LENGTH = 1500;

const toSet = (names: string) => new Set(names.split(' '));
const SKIPPED_ELEMENTS = toSet(
  'title style script template svg video audio iframe annotation rt rp',
);
const BLOCK_ELEMENTS = toSet(
  'p div section article main header footer aside nav address center details summary ' +
    'dl dt dd hr figure tr td th caption',
);
const BOLD_ELEMENTS = toSet('b strong dt th summary');
const ITALIC_ELEMENTS = toSet('i em cite dfn var');
const CODE_ELEMENTS = toSet('code kbd samp tt');

/** Flattens Readability's article element into the rows that Reading mode draws. */
export function buildBlocks(root: Node, baseUrl: string): ArticleBlock[] {
  const blocks: ArticleBlock[] = [];
  const textBuilder = createMarkedTextBuilder();
  const markStyles: MarkStyle[] = [];
  let blockStyle: TextBlockStyle = { type: 'paragraph' };

  function endTextBlock(): void {
    const markedText = textBuilder.takeText();
    if (!markedText) return;
    blocks.push({ ...blockStyle, ...markedText });
    if (blockStyle.type === 'listItem') blockStyle = { ...blockStyle, marker: '' };
  }

  function addBlocks(newBlocks: ArticleBlock[]): void {
    endTextBlock();
    blocks.push(...newBlocks);
  }

  function visitChildren(parent: Node): void {
    for (let node = parent.firstChild; node; node = node.nextSibling) {
      if (node.nodeType === TEXT_NODE) textBuilder.appendText(node.textContent ?? '', markStyles);
      else if (node.nodeType === ELEMENT_NODE) visitElement(node as Element);
    }
  }

  function visitBlock(element: Element, style?: TextBlockStyle): void {
    endTextBlock();
    const outerStyle = blockStyle;
    if (style) blockStyle = style;
    visitChildren(element);
    endTextBlock();
    if (style) blockStyle = outerStyle;
  }

  function visitList(list: Element): void {
    const outerDepth = blockStyle.type === 'listItem' ? blockStyle.depth : -1;
    const depth = Math.min(outerDepth + 1, MAX_LIST_DEPTH);
    let itemNumber = Number(getAttribute(list, 'start')) || 1;
    for (const child of list.children) {
      const isItem = child.localName === 'li';
      const marker = list.localName === 'ol' && isItem ? `${itemNumber++}.` : '•';
      if (isItem) visitBlock(child, { type: 'listItem', marker, depth });
      else visitElement(child);
    }
  }

  function visitTable(table: Element): void {
    const tableBlocks = buildTableBlocks(table, baseUrl);
    if (!tableBlocks) return visitBlock(table);
    const caption = table.querySelector('caption');
    if (caption) visitBlock(caption);
    addBlocks(tableBlocks);
  }

  function visitCaption(caption: Element): void {
    const lastBlock = blocks.at(-1);
    const isImageCaption = lastBlock?.type === 'image' && lastBlock.caption === '';
    if (isImageCaption) lastBlock.caption = collapseWhitespace(getElementText(caption));
    else visitBlock(caption);
  }

  function visitImage(element: Element): void {
    const image = buildImageBlock(element, baseUrl);
    const lastBlock = blocks.at(-1);
    // Lazy-loading markup often holds the same image twice.
    const isRepeat = lastBlock?.type === 'image' && lastBlock.url === image?.url;
    if (image && !isRepeat) addBlocks([image]);
  }

  function visitLineBreak(): void {
    if (textBuilder.getLength() > MAX_BLOCK_LENGTH) endTextBlock();
    else textBuilder.appendLineBreak();
  }

  function visitElement(element: Element): void {
    const name = element.localName.toLowerCase();
    if (SKIPPED_ELEMENTS.has(name)) return;
    const markStyle = getMarkStyle(element, name, baseUrl);
    if (markStyle) markStyles.push(markStyle);
    visitContent(element, name);
    if (markStyle) markStyles.pop();
  }

  function visitContent(element: Element, name: string): void {
    switch (name) {
      case 'h1':
      case 'h2':
        return visitBlock(element, { type: 'heading', level: 2 });
      case 'h3':
      case 'h4':
      case 'h5':
      case 'h6':
        return visitBlock(element, { type: 'heading', level: 3 });
      case 'blockquote':
        return visitBlock(element, { type: 'quote' });
      case 'ul':
      case 'ol':
        return visitList(element);
      case 'li':
        return visitBlock(element, { type: 'listItem', marker: '•', depth: 0 });
      case 'pre':
        return addBlocks(buildCodeBlocks(element));
      case 'table':
        return visitTable(element);
      case 'img':
        return visitImage(element);
      case 'figcaption':
        return visitCaption(element);
      case 'br':
        return visitLineBreak();
      default:
        return BLOCK_ELEMENTS.has(name) ? visitBlock(element) : visitChildren(element);
    }
  }

  visitChildren(root);
  endTextBlock();
  return blocks;
}

function getMarkStyle(element: Element, name: string, baseUrl: string): MarkStyle | null {
  if (BOLD_ELEMENTS.has(name)) return { type: 'bold' };
  if (ITALIC_ELEMENTS.has(name)) return { type: 'italic' };
  if (CODE_ELEMENTS.has(name)) return { type: 'code' };
  if (name !== 'a') return null;
  const url = resolveHttpUrl(getAttribute(element, 'href'), baseUrl);
  // A link to a footnote would leave the app only to show this page again.
  return url === null || url.startsWith(`${baseUrl}#`) ? null : { type: 'link', url };
}
