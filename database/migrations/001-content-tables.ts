/** What is fetched for an item: its preview, article, highlights and files. */
export const CONTENT_TABLES = `
CREATE TABLE previews (
  itemId TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
  state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'ready', 'failed')),
  attempts INTEGER NOT NULL DEFAULT 0,
  -- 1 for imported links, which wait for a non-cellular connection or for the item to be opened.
  isDeferred INTEGER NOT NULL DEFAULT 0,
  -- 1 from a failed attempt until the next launch or reconnect.
  isPostponed INTEGER NOT NULL DEFAULT 0,
  -- 1 once the response is known to hold no article.
  hasNoArticle INTEGER NOT NULL DEFAULT 0,
  siteName TEXT NOT NULL DEFAULT '',
  description TEXT NOT NULL DEFAULT '',
  imageUrl TEXT,
  imageFileName TEXT,
  fetchedAt TEXT
) STRICT;
CREATE INDEX previews_in_queue ON previews (isPostponed, isDeferred, itemId)
  WHERE state = 'pending';

CREATE TRIGGER queue_preview AFTER INSERT ON items
BEGIN INSERT INTO previews (itemId) VALUES (NEW.id); END;

-- Responses that wait on disk for extraction.
CREATE TABLE fetched_pages (
  itemId TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
  fileName TEXT NOT NULL,
  finalUrl TEXT NOT NULL,
  contentType TEXT NOT NULL,
  attempts INTEGER NOT NULL DEFAULT 0
) STRICT;

-- Preview and article images. A row without fileName is waiting for its download.
CREATE TABLE images (
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  url TEXT NOT NULL,
  attempts INTEGER NOT NULL DEFAULT 0,
  isPostponed INTEGER NOT NULL DEFAULT 0,
  fileName TEXT,
  width INTEGER,
  height INTEGER,
  PRIMARY KEY (itemId, url)
) STRICT;
CREATE INDEX images_in_queue ON images (isPostponed, itemId) WHERE fileName IS NULL;

-- Whatever sets imageUrl, a fetch or an import, reuses the stored file or queues the download.
CREATE TRIGGER queue_preview_image AFTER UPDATE OF imageUrl ON previews
WHEN NEW.imageUrl IS NOT NULL AND NEW.imageFileName IS NULL
BEGIN
  INSERT INTO images (itemId, url) VALUES (NEW.itemId, NEW.imageUrl) ON CONFLICT DO NOTHING;
  UPDATE previews
  SET imageFileName = (SELECT fileName FROM images WHERE itemId = NEW.itemId AND url = NEW.imageUrl)
  WHERE itemId = NEW.itemId;
END;

CREATE TABLE readable_texts (
  itemId TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
  wordCount INTEGER NOT NULL,
  fetchedAt TEXT NOT NULL,
  byline TEXT NOT NULL,
  language TEXT,
  direction TEXT NOT NULL CHECK (direction IN ('ltr', 'rtl')),
  readingBlockIndex INTEGER NOT NULL DEFAULT 0,
  text TEXT NOT NULL,
  blocks TEXT NOT NULL
) STRICT;

CREATE TRIGGER copy_word_count AFTER INSERT ON readable_texts
BEGIN UPDATE items SET wordCount = NEW.wordCount WHERE id = NEW.itemId; END;

CREATE TABLE highlights (
  id TEXT PRIMARY KEY,
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  blockIndex INTEGER NOT NULL,
  startOffset INTEGER NOT NULL,
  endOffset INTEGER NOT NULL,
  text TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX highlights_by_item ON highlights (itemId);

-- A row outlives its item until the file is deleted, so that a crash leaks no file.
CREATE TABLE item_files (
  fileName TEXT PRIMARY KEY,
  directory TEXT NOT NULL,
  itemId TEXT REFERENCES items (id) ON DELETE SET NULL
) STRICT;
CREATE INDEX item_files_by_item ON item_files (itemId);
`;
