import type { ItemStatus, ItemSummary } from './item';

export interface SearchQuery {
  text: string;
  status?: ItemStatus;
  /** Null selects items without a bucket; undefined selects all items. */
  bucketId?: string | null;
}

/** Where the query's words were found, in ranking order. */
export type SearchTier = 'title' | 'metadata' | 'article' | 'tagAndArticle';

export interface SearchCursor {
  tier: SearchTier;
  rowId: number;
}

export interface MatchRange {
  start: number;
  end: number;
}

export interface Snippet {
  text: string;
  ranges: MatchRange[];
}

export interface SearchResult {
  item: ItemSummary;
  isArticleMatch: boolean;
  titleRanges: MatchRange[];
  snippet: Snippet | null;
}

export interface SearchPage {
  results: SearchResult[];
  nextCursor: SearchCursor | null;
}
