/** Decimal, as the phones' file managers count. */
export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_BACKUP_BYTE_COUNT = 500 * BYTES_PER_MEGABYTE;
/** For other apps' files, before and after unzipping. */
export const MAX_IMPORT_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;

/** The work between two progress updates, which is also the longest that Cancel waits. */
export const READ_CHUNK_BYTE_COUNT = 256 * 1024;
export const LINK_BATCH_SIZE = 500;
export const ARTICLE_BATCH_SIZE = 50;
/** The characters of a backup that are written together. Small batches slow the search index. */
export const JSON_BATCH_LENGTH = 3_000_000;

export const MAX_ISSUE_EXAMPLE_COUNT = 3;
export const MAX_ISSUE_EXAMPLE_LENGTH = 80;
