const MEGABYTE = 1024 * 1024;

export const REQUEST_TIMEOUT_MS = 8000;
export const MAX_ATTEMPTS = 3;
export const MAX_PAGE_BYTE_COUNT = 10 * MEGABYTE;
export const MAX_IMAGE_BYTE_COUNT = 15 * MEGABYTE;

export const MAX_IMAGE_WIDTH = 600;
export const MAX_IMAGES_PER_ARTICLE = 20;

export const MAX_SITE_NAME_LENGTH = 100;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_BYLINE_LENGTH = 200;

/** Extraction blocks the JavaScript thread, so a larger page counts as not an article. */
export const MAX_ELEMENT_COUNT = 50_000;
export const MIN_ARTICLE_WORD_COUNT = 40;
export const MAX_LIST_DEPTH = 3;
