import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { SqlConnection } from '@/types/sql';

export interface WasmConnection extends SqlConnection {
  /** Returns the bytes that the database file would hold. */
  exportBytes(): Uint8Array;
}

/** A real, in-memory SQLite with FTS5, optionally started from the bytes of a database file. */
export function createWasmConnection(sqlite: Sqlite3Static, bytes?: Uint8Array): WasmConnection {
  const database = new sqlite.oo1.DB();
  if (bytes) loadBytes(sqlite, database, bytes);

  return {
    async executeScript(script) {
      database.exec(script);
    },
    async run(statement, parameters = []) {
      database.exec({ sql: statement, bind: parameters });
    },
    async getAll<Row>(statement: string, parameters = []) {
      // The copy gives rows the prototype that equality matchers expect.
      return Array.from(
        database.selectObjects(statement, parameters),
        (row) => ({ ...row }) as Row,
      );
    },
    exportBytes: () => sqlite.capi.sqlite3_js_db_export(database),
  };
}

function loadBytes({ capi, wasm }: Sqlite3Static, database: Database, bytes: Uint8Array): void {
  const pointer = wasm.alloc(bytes.length);
  wasm.heap8u().set(bytes, pointer);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  database.checkRc(
    capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags),
  );
}
