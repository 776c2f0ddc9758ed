import { createWasmConnection, type WasmConnection } from '@/test/fakes/wasm-connection';

/** Opens an in-memory database for a script that runs under Node. */
export async function openNodeConnection(bytes?: Uint8Array): Promise<WasmConnection> {
  const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');
  return createWasmConnection(await loadSqlite(), bytes);
}
