import { Readability } from '@mozilla/readability';
import { parseHTML } from 'linkedom';

import {
  MAX_BYLINE_LENGTH,
  MAX_ELEMENT_COUNT,
  MIN_ARTICLE_WORD_COUNT,
} from '@/constants/content-limits';
import type { ArticleBlock, ArticleContent } from '@/types/article';
import type { HttpResponse } from '@/types/http';
import { collapseWhitespace, truncateText } from '@/utils/text';

import { createPageDecoder } from '../previews/page-decoder';
import { resolveHttpUrl } from '../previews/resolve-url';
import { countWords, getPlainText, isMostlyRightToLeft } from './article-text';
import { buildBlocks } from './build-blocks';

const LANGUAGE_TAG_PATTERN = /^[a-z]{2,3}(-[a-z\d]{2,8}){0,3}$/i;
const STRUCTURE_TAG_PATTERN = /<\/?(html|head|body)(\s[^<>]*)?>|<!doctype[^<>]*>/gi;

/** Returns null if the page holds no article. Blocks the thread until it is done. */
export function extractArticle(response: HttpResponse): ArticleContent | null {
  const html = createPageDecoder(response).decode(response.bytes);
  if (hasTooManyElements(html)) return null;
  const document = parseDocument(html, response.finalUrl);
  if (isMediaPage(document)) return null;
  const baseReference = document.querySelector('base')?.getAttribute('href');
  const pageUrl = response.finalUrl.replace(/#.*/, '');
  const baseUrl = resolveHttpUrl(baseReference, pageUrl) ?? pageUrl;
  // Keeping the element saves serializing the article and parsing it again.
  const article = new Readability(document, { serializer: (node) => node }).parse();
  if (!article?.content) return null;

  const blocks = removeTitleHeading(buildBlocks(article.content, baseUrl), article.title ?? '');
  const text = getPlainText(blocks);
  const wordCount = countWords(text);
  if (wordCount < MIN_ARTICLE_WORD_COUNT) return null;
  return {
    text,
    wordCount,
    blocks,
    byline: truncateText(collapseWhitespace(article.byline ?? ''), MAX_BYLINE_LENGTH),
    language: LANGUAGE_TAG_PATTERN.exec(article.lang ?? '')?.[0] ?? null,
    direction: article.dir === 'rtl' || isMostlyRightToLeft(text) ? 'rtl' : 'ltr',
  };
}

/** The longest text around a player is its comments or its cookie notice. */
function isMediaPage(document: Document): boolean {
  const type = document.querySelector('meta[property="og:type"]')?.getAttribute('content');
  return /^(music|video)\b/.test(type ?? '');
}

/** Reading mode shows the title itself. Readability removes it only from `<h1>` and `<h2>`. */
function removeTitleHeading(blocks: ArticleBlock[], title: string): ArticleBlock[] {
  const firstBlock = blocks.find((block) => block.type !== 'image');
  const isTitle = firstBlock?.type === 'heading' && firstBlock.text === collapseWhitespace(title);
  return isTitle ? blocks.filter((block) => block !== firstBlock) : blocks;
}

// Readability's own limit applies only after the DOM is built, which is half of the cost.
function hasTooManyElements(html: string): boolean {
  return (html.match(/<[a-z]/gi)?.length ?? 0) > MAX_ELEMENT_COUNT;
}

/** HTML lets a page omit `<html>`, `<head>` and `<body>`, but linkedom does not imply them. */
function parseDocument(html: string, url: string): Document {
  // Readability resolves links against this, and would otherwise take the app's own location.
  const globals = { location: { href: url } };
  const { document } = parseHTML(html, globals);
  const root: Element | null = document.documentElement;
  const childNames =
    root?.localName === 'html' ? [...root.children].map((child) => child.localName) : [];
  if (childNames[0] === 'head' && childNames[1] === 'body') return document;

  const rootTag = /<html(\s[^<>]*)?>/i.exec(html)?.[0] ?? '<html>';
  const content = html.replace(STRUCTURE_TAG_PATTERN, '');
  return parseHTML(`${rootTag}<head></head><body>${content}</body></html>`, globals).document;
}
