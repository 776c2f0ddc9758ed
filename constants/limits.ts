export const MAX_TITLE_LENGTH = 300;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_URL_LENGTH = 8192;
export const MAX_TAGS_PER_ITEM = 20;
export const MAX_TAG_NAME_LENGTH = 30;
export const MAX_BUCKET_NAME_LENGTH = 40;
export const MAX_SEARCH_QUERY_LENGTH = 100;

export const MIN_DIGEST_SIZE = 5;
export const MAX_DIGEST_SIZE = 50;
export const REVIEW_ROUND_SIZE = 20;

export const MIN_READER_FONT_SIZE = 14;
export const MAX_READER_FONT_SIZE = 28;
export const WORDS_PER_MINUTE = 230;
export const SHORT_READ_MINUTES = 5;

export const DELETED_ITEM_RETENTION_DAYS = 30;
export const PAGE_SIZE = 30;
