import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import { createWasmConnection } from '@/test/fakes/wasm-connection';
import type { SqlConnection } from '@/types/sql';
import { coalesceCalls } from '@/utils/async';

import { FILE_CACHE_NAME, getPreviewState } from './preview-state';

const SNAPSHOT_KEY = '/database';
const SNAPSHOT_INTERVAL_MS = 250;

/** Defined by the script tag in preview.html. */
declare function sqlite3InitModule(): Promise<Sqlite3Static>;

/** An in-memory SQLite that stores snapshots after commits; expo-sqlite's has no FTS5. */
export async function openBrowserConnection(): Promise<SqlConnection> {
  const { databaseUrl } = getPreviewState();
  const cache = await caches.open(FILE_CACHE_NAME);
  const snapshot = await (databaseUrl ? fetch(databaseUrl) : cache.match(SNAPSHOT_KEY));
  const bytes = snapshot && new Uint8Array(await snapshot.arrayBuffer());
  const connection = createWasmConnection(await sqlite3InitModule(), bytes);
  if (databaseUrl) return connection;

  let isInTransaction = false;
  const storeSnapshot = coalesceCalls(async () => {
    // The end of the transaction requests another snapshot.
    if (isInTransaction) return;
    await cache.put(SNAPSHOT_KEY, new Response(new Uint8Array(connection.exportBytes())));
    await new Promise((resolve) => setTimeout(resolve, SNAPSHOT_INTERVAL_MS));
  });

  return {
    ...connection,
    async executeScript(script) {
      await connection.executeScript(script);
      if (script.startsWith('BEGIN')) isInTransaction = true;
      if (script === 'COMMIT' || script === 'ROLLBACK') {
        isInTransaction = false;
        void storeSnapshot();
      }
    },
  };
}
