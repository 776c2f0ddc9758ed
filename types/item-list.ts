import type { ItemSummary } from './item';

export type ItemSort = 'newest' | 'oldest' | 'dueSoonest';
export type InboxFilter = 'all' | 'snoozed' | 'shortRead';

export type InboxScope =
  { type: 'all' } | { type: 'bucket'; bucketId: string | null } | { type: 'tag'; tagId: string };

export type ItemListQuery =
  | { list: 'inbox'; scope: InboxScope; filter: InboxFilter; sort: ItemSort }
  | { list: 'archive' }
  | { list: 'deleted' };

export interface ItemListCursor {
  sortKey: string;
  rowId: number;
}

export interface ItemPage {
  items: ItemSummary[];
  nextCursor: ItemListCursor | null;
}
