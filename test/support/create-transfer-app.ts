import { saveArticles } from '@/database/article-repository';
import { getExportedItemKeys } from '@/database/export-repository';
import { insertHighlights } from '@/database/highlight-repository';
import { restorePreviews } from '@/database/import-repository';
import { getItemSummaries } from '@/database/item-repository';
import type { ExportFormat, TransferOptions } from '@/types/transfer';

import { createFakeFile } from '../fakes/fake-file-transfer';
import { createTestApp, createTestDependencies } from './create-test-app';

export type TransferApp = ReturnType<typeof createTransferApp>;

const TIME = '2027-02-01T10:00:00.000Z';

export function createTransferApp(dependencies = createTestDependencies()) {
  const app = createTestApp(dependencies);
  const { transfer, database } = app.services;

  function importContent(content: string | Uint8Array, options?: TransferOptions) {
    return transfer.importFile(createFakeFile(content), options);
  }

  /** Keeps a BOM, which `TextDecoder` would strip. */
  async function exportText(format: ExportFormat = 'json'): Promise<string> {
    const { fileName } = await transfer.exportLibrary(format);
    return Buffer.from(await app.fileStorage.readFile('exports', fileName)).toString();
  }

  /** Returns the items that are not deleted, in insertion order. */
  function listItems() {
    return database.runQuery(async (sql) => {
      const itemIds = (await getExportedItemKeys(sql)).map(({ id }) => id);
      return getItemSummaries(sql, itemIds);
    });
  }

  /** Stores a preview, an article of one paragraph and a highlight, as fetching and reading do. */
  function saveContent(itemId: string, text: string): Promise<void> {
    return database.runTransaction(async (sql) => {
      await restorePreviews(sql, [
        {
          itemId,
          state: 'ready',
          attempts: 0,
          isDeferred: false,
          hasNoArticle: false,
          siteName: 'Field Notes',
          description: text,
          imageUrl: 'https://example.com/cover.jpg',
          fetchedAt: TIME,
        },
      ]);
      await saveArticles(sql, [
        {
          itemId,
          text,
          blocks: [{ type: 'paragraph', text, marks: [{ type: 'bold', start: 0, end: 1 }] }],
          wordCount: text.split(' ').length,
          byline: 'Ada Writer',
          language: 'en',
          direction: 'ltr',
          fetchedAt: TIME,
          readingBlockIndex: 0,
        },
      ]);
      const range = { blockIndex: 0, startOffset: 0, endOffset: text.length, text };
      await insertHighlights(sql, [
        { ...range, id: `highlight-${itemId}`, itemId, createdAt: TIME },
      ]);
    });
  }

  /** Returns every row of every table, the search index's own tables included. */
  function dumpTables() {
    return database.runQuery(async (sql) => {
      const tables = await sql.getAll<{ name: string }>(
        `SELECT name FROM pragma_table_list WHERE type IN ('table', 'shadow') ORDER BY name`,
      );
      const rows = await Promise.all(tables.map(({ name }) => sql.getAll(`SELECT * FROM ${name}`)));
      return Object.fromEntries(tables.map(({ name }, index) => [name, rows[index]]));
    });
  }

  return { ...app, importContent, exportText, listItems, saveContent, dumpTables };
}

/** Imports `content` into a new library and returns its items. */
export async function importItems(content: string | Uint8Array) {
  const app = createTransferApp();
  await app.importContent(content);
  return app.listItems();
}

export function buildBackupItem(fields: Record<string, unknown> = {}) {
  return {
    id: 'item-1',
    url: 'https://example.org/a',
    title: 'From the backup',
    note: '',
    tagIds: [],
    status: 'active',
    reminderMode: 'none',
    snoozeCount: 0,
    ignoredCount: 0,
    createdAt: TIME,
    updatedAt: TIME,
    ...fields,
  };
}

export function buildBackupBucket(id: string, name: string) {
  return { id, name, color: '#2F7F8C', emoji: '📚', sortIndex: 0, createdAt: TIME };
}

export function buildBackup(sections: Record<string, unknown> = {}): string {
  const header = { schemaVersion: 1, settings: {}, buckets: [], tags: [] };
  return JSON.stringify({ ...header, items: [buildBackupItem()], digestRuns: [], ...sections });
}
