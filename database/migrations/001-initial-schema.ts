import { CONTENT_TABLES } from './001-content-tables';

const LIBRARY_TABLES = `
CREATE TABLE buckets (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL UNIQUE,
  color TEXT NOT NULL,
  emoji TEXT NOT NULL,
  sortIndex INTEGER NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE tags (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL UNIQUE,
  activeCount INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE items (
  rowId INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  status TEXT NOT NULL CHECK (status IN ('active', 'snoozed', 'archived')),
  reminderMode TEXT NOT NULL CHECK (reminderMode IN ('digest', 'custom', 'none')),
  bucketId TEXT REFERENCES buckets (id) ON DELETE SET NULL,
  dueAt TEXT,
  dueLocalDate TEXT,
  -- Sorts items without dueAt last.
  dueSortKey TEXT GENERATED ALWAYS AS (coalesce(dueAt, '~')) STORED,
  reminderElapsedAt TEXT,
  snoozeCount INTEGER NOT NULL,
  ignoredCount INTEGER NOT NULL,
  lastSurfacedAt TEXT,
  lastActedAt TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  archivedAt TEXT,
  deletedAt TEXT,
  -- Copied from readable_texts by trigger, so that the list indexes cover it.
  wordCount INTEGER,
  isTitleEdited INTEGER NOT NULL,
  title TEXT NOT NULL,
  url TEXT NOT NULL,
  canonicalUrl TEXT NOT NULL,
  duplicateKey TEXT NOT NULL,
  note TEXT NOT NULL
) STRICT;

CREATE INDEX items_by_creation ON items (status, createdAt, rowId, bucketId, wordCount)
  WHERE deletedAt IS NULL;
CREATE INDEX items_by_due_time ON items (status, dueSortKey, rowId, bucketId, wordCount)
  WHERE deletedAt IS NULL;
CREATE INDEX items_by_archival ON items (archivedAt)
  WHERE deletedAt IS NULL AND status = 'archived';
CREATE INDEX items_by_deletion ON items (deletedAt) WHERE deletedAt IS NOT NULL;
CREATE INDEX items_by_bucket ON items (bucketId, deletedAt, status);
CREATE INDEX items_by_duplicate_key ON items (duplicateKey);

CREATE TABLE item_tags (
  itemRowId INTEGER NOT NULL REFERENCES items (rowId) ON DELETE CASCADE,
  tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
  sortIndex INTEGER NOT NULL,
  PRIMARY KEY (itemRowId, sortIndex)
) STRICT, WITHOUT ROWID;
CREATE UNIQUE INDEX item_tags_by_tag ON item_tags (tagId, itemRowId);

CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
CREATE TABLE device_state (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
`;

// Counting on read would visit every tagged item each time the tag list loads.
const TAG_COUNT_TRIGGERS = `
CREATE TRIGGER count_added_tag AFTER INSERT ON item_tags
WHEN (SELECT status = 'active' AND deletedAt IS NULL FROM items WHERE rowId = NEW.itemRowId)
BEGIN UPDATE tags SET activeCount = activeCount + 1 WHERE id = NEW.tagId; END;

CREATE TRIGGER count_removed_tag AFTER DELETE ON item_tags
WHEN (SELECT status = 'active' AND deletedAt IS NULL FROM items WHERE rowId = OLD.itemRowId)
BEGIN UPDATE tags SET activeCount = activeCount - 1 WHERE id = OLD.tagId; END;

CREATE TRIGGER count_status_change AFTER UPDATE OF status, deletedAt ON items
WHEN (OLD.status = 'active' AND OLD.deletedAt IS NULL)
  <> (NEW.status = 'active' AND NEW.deletedAt IS NULL)
BEGIN
  -- Always an update. UPDATE with a subquery would build a temporary table for every item.
  INSERT INTO tags (id, name, activeCount)
  SELECT tagId, '', iif(NEW.status = 'active' AND NEW.deletedAt IS NULL, 1, -1)
  FROM item_tags WHERE itemRowId = NEW.rowId
  ON CONFLICT (id) DO UPDATE SET activeCount = activeCount + excluded.activeCount;
END;
`;

const REMINDER_TABLES = `
CREATE INDEX items_by_digest_order ON items (dueAt, lastSurfacedAt, createdAt, id)
  WHERE deletedAt IS NULL AND status = 'active' AND reminderMode = 'digest';
CREATE INDEX items_with_timer ON items (reminderMode, dueAt)
  WHERE deletedAt IS NULL AND (status = 'snoozed' OR reminderMode = 'custom');
CREATE INDEX items_with_elapsed_reminder ON items (reminderElapsedAt)
  WHERE deletedAt IS NULL AND reminderElapsedAt IS NOT NULL;
CREATE INDEX items_without_action ON items (createdAt, id, ignoredCount)
  WHERE deletedAt IS NULL AND status = 'active' AND lastActedAt IS NULL;
CREATE INDEX items_ignored ON items (createdAt, id, ignoredCount)
  WHERE deletedAt IS NULL AND status = 'active' AND ignoredCount > 0;

CREATE TABLE digest_runs (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('daily', 'weekly')),
  runAt TEXT NOT NULL,
  localDate TEXT NOT NULL,
  UNIQUE (kind, localDate)
) STRICT;

CREATE TABLE digest_entries (
  runId TEXT NOT NULL REFERENCES digest_runs (id) ON DELETE CASCADE,
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  sortIndex INTEGER NOT NULL,
  isSkipped INTEGER NOT NULL,
  PRIMARY KEY (runId, itemId)
) STRICT, WITHOUT ROWID;
CREATE INDEX digest_entries_by_item ON digest_entries (itemId);
`;

// The tables store no text and no positions. utils/search-text.ts splits the tokens, so every
// character category but whitespace is a token character here.
const SEARCH_OPTIONS = `tokens, content = '', contentless_delete = 1, detail = none,
  tokenize = "unicode61 remove_diacritics 2 categories 'L* M* N* P* S* C*'"`;

const SEARCH_TABLES = `
CREATE VIRTUAL TABLE title_search USING fts5 (${SEARCH_OPTIONS}, prefix = '1 2 3');
CREATE VIRTUAL TABLE metadata_search USING fts5 (${SEARCH_OPTIONS}, prefix = '1 2 3');
CREATE VIRTUAL TABLE article_search USING fts5 (${SEARCH_OPTIONS}, prefix = '1 2 3 4');
CREATE VIRTUAL TABLE article_words USING fts5vocab (article_search, instance);
-- Holds a whole batch of restored articles, which halves the time to index them.
INSERT INTO article_search (article_search, rank) VALUES ('hashsize', 16000000);

-- Search rowids count down; see mirrorRowId.
CREATE TRIGGER unindex_item AFTER DELETE ON items
BEGIN
  DELETE FROM title_search WHERE rowid = 268435455 - OLD.rowId;
  DELETE FROM metadata_search WHERE rowid = 268435455 - OLD.rowId;
  DELETE FROM article_search WHERE rowid = 268435455 - OLD.rowId;
END;
`;

export const INITIAL_SCHEMA = [
  LIBRARY_TABLES,
  TAG_COUNT_TRIGGERS,
  REMINDER_TABLES,
  CONTENT_TABLES,
  SEARCH_TABLES,
].join('');
