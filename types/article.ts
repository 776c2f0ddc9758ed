/** A styled range of a block's text, in UTF-16 code units. Ranges may overlap. */
export type TextMark = { start: number; end: number } & (
  { type: 'bold' | 'italic' | 'code' } | { type: 'link'; url: string }
);

export interface MarkedText {
  text: string;
  marks?: TextMark[];
}

export type TextBlockStyle =
  | { type: 'paragraph' | 'quote' }
  | { type: 'heading'; level: 2 | 3 }
  /** `marker` is empty for the second and later paragraphs of one list item. */
  | { type: 'listItem'; marker: string; depth: number };

export type TextBlock = TextBlockStyle & MarkedText;

export interface CodeBlock {
  type: 'code';
  text: string;
}

/** Text, or the source URL of an icon that has no alternative text, such as a tick. */
export type TableCell = string | { iconUrl: string };

export interface TableBlock {
  type: 'table';
  hasHeader: boolean;
  rows: TableCell[][];
}

export interface ImageBlock {
  type: 'image';
  /** The source URL. The stored copy is an `ItemImage`. */
  url: string;
  altText: string;
  caption: string;
}

/** Blocks do not nest, so that each is one row of a virtualized list. */
export type ArticleBlock = TextBlock | CodeBlock | TableBlock | ImageBlock;

/** What extraction yields from a page. */
export interface ArticleContent {
  text: string;
  wordCount: number;
  byline: string;
  language: string | null;
  direction: 'ltr' | 'rtl';
  blocks: ArticleBlock[];
}

export interface Article extends ArticleContent {
  itemId: string;
  fetchedAt: string;
  /** The block at which Reading mode resumes. */
  readingBlockIndex: number;
}

/** An article without its plain text, which only search and export read. */
export type DisplayedArticle = Omit<Article, 'text'>;

/** A range of one block's text. `text` finds it again if the article is replaced. */
export interface TextRange {
  blockIndex: number;
  startOffset: number;
  endOffset: number;
  text: string;
}

export interface Highlight extends TextRange {
  id: string;
  itemId: string;
  createdAt: string;
}
