import type { ImageSize } from './files';

export type PreviewState = 'pending' | 'ready' | 'failed';

/** What a page says about itself. Absent text is empty. */
export interface PageMetadata {
  title: string;
  siteName: string;
  description: string;
  imageUrl: string | null;
}

export interface ImageSource {
  itemId: string;
  url: string;
}

/** The stored copy of a preview image or an article image. */
export interface ItemImage extends ImageSource, ImageSize {
  fileName: string;
}

/** A response that waits under `pages` for extraction. */
export interface FetchedPage {
  itemId: string;
  fileName: string;
  finalUrl: string;
  contentType: string;
  attempts: number;
}

/** Selects the next jobs of the preview queue. */
export interface JobQuery {
  limit: number;
  /** The items that already have a running job of this kind. */
  excludedItemIds: string[];
  /** Goes before the newest item. */
  priorityItemId: string | null;
}
