import type { SqlConnection } from '@/types/sql';
import { UserError } from '@/utils/user-error';

import { getValue } from '../statements';
import { runInTransaction } from '../transaction';
import { INITIAL_SCHEMA } from './001-initial-schema';

/** The script at index N upgrades schema version N to N + 1. Released scripts never change. */
const MIGRATIONS = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies all pending migrations in one transaction, so that a failure changes nothing. */
export async function migrateDatabase(sql: SqlConnection): Promise<void> {
  const version = await getValue<number>(sql, 'PRAGMA user_version');
  if (version === SCHEMA_VERSION) return;
  if (version > SCHEMA_VERSION) {
    throw new UserError('Your library was saved by a newer Morrowmark. Update the app to open it.');
  }
  await runInTransaction(sql, async () => {
    for (const script of MIGRATIONS.slice(version)) await sql.executeScript(script);
    await sql.executeScript(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
