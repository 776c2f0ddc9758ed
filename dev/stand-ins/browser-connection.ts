import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import { createWasmConnection } from '@/test/fakes/wasm-connection';
import type { SqlConnection } from '@/types/sql';

import { FILE_CACHE_NAME, getPreviewState } from './preview-state';

const SNAPSHOT_KEY = '/database';

/** Defined by the script tag in preview.html. */
declare function sqlite3InitModule(): Promise<Sqlite3Static>;

/** An in-memory SQLite that stores a snapshot with each commit; expo-sqlite's has no FTS5. */
export async function openBrowserConnection(): Promise<SqlConnection> {
  const { databaseUrl } = getPreviewState();
  const cache = await caches.open(FILE_CACHE_NAME);
  const snapshot = await (databaseUrl ? fetch(databaseUrl) : cache.match(SNAPSHOT_KEY));
  const bytes = snapshot && new Uint8Array(await snapshot.arrayBuffer());
  const connection = createWasmConnection(await sqlite3InitModule(), bytes);
  if (databaseUrl) return connection;

  return {
    ...connection,
    async executeScript(script) {
      await connection.executeScript(script);
      if (script !== 'COMMIT') return;
      await cache.put(SNAPSHOT_KEY, new Response(new Uint8Array(connection.exportBytes())));
    },
  };
}
