import { createDatabase } from '@/database/database';
import { getValue } from '@/database/statements';
import { createWasmConnection } from '@/test/fakes/wasm-connection';
import type { SqlConnection } from '@/types/sql';

function openTestDatabase() {
  const connection = createWasmConnection(sqlite);
  return { connection, database: createDatabase(async () => connection) };
}

function insertTag(sql: SqlConnection, name: string): Promise<void> {
  return sql.run('INSERT INTO tags (id, name) VALUES (?1, ?1)', [name]);
}

function getTagNames(sql: SqlConnection) {
  return getValue(sql, 'SELECT group_concat(name) FROM tags');
}

it('enforces foreign keys', async () => {
  const { database } = openTestDatabase();

  expect(await database.runQuery((sql) => getValue(sql, 'PRAGMA foreign_keys'))).toBe(1);
});

it('rolls back a failed write without affecting one that overlaps it', async () => {
  const { database } = openTestDatabase();

  await Promise.allSettled([
    database.runTransaction(async (sql) => {
      await insertTag(sql, 'rolled back');
      throw new Error('Injected failure');
    }),
    database.runTransaction((sql) => insertTag(sql, 'committed')),
  ]);

  expect(await database.runQuery(getTagNames)).toBe('committed');
});

it('emits no change event for a failed write', async () => {
  const { database } = openTestDatabase();
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await expect(
    database.runTransaction(() => Promise.reject(new Error('Injected failure'))),
  ).rejects.toThrow();

  expect(listener).not.toHaveBeenCalled();
});

it('leaves the file untouched when a migration fails midway', async () => {
  const { connection, database } = openTestDatabase();
  await connection.executeScript('CREATE TABLE previews (conflicting TEXT)');
  const bytesBefore = connection.exportBytes();

  await expect(database.runQuery(getTagNames)).rejects.toThrow('previews already exists');

  expect(connection.exportBytes()).toEqual(bytesBefore);
});

it('refuses a database from a newer version', async () => {
  const { connection, database } = openTestDatabase();
  await connection.executeScript('PRAGMA user_version = 99');

  await expect(database.runQuery(getTagNames)).rejects.toThrow('saved by a newer Morrowmark');
});
