import { DEFAULT_DEVICE_STATE, DEFAULT_SETTINGS } from '@/constants/default-settings';
import type { DeviceState, Settings } from '@/types/settings';
import type { SqlConnection } from '@/types/sql';

import { getValue } from './statements';

type KeyValueTable = 'settings' | 'device_state';

export function getSettings(sql: SqlConnection): Promise<Settings> {
  return getValues(sql, 'settings', DEFAULT_SETTINGS);
}

export function saveSettings(sql: SqlConnection, patch: Partial<Settings>): Promise<void> {
  return saveValues(sql, 'settings', patch);
}

export function getDeviceState(sql: SqlConnection): Promise<DeviceState> {
  return getValues(sql, 'device_state', DEFAULT_DEVICE_STATE);
}

export function saveDeviceState(sql: SqlConnection, patch: Partial<DeviceState>): Promise<void> {
  return saveValues(sql, 'device_state', patch);
}

async function getValues<Values>(
  sql: SqlConnection,
  table: KeyValueTable,
  defaults: Values,
): Promise<Values> {
  const statement = `SELECT json_group_object(key, json(value)) FROM ${table}`;
  const storedValues = JSON.parse(await getValue<string>(sql, statement)) as Partial<Values>;
  return { ...defaults, ...storedValues };
}

function saveValues(sql: SqlConnection, table: KeyValueTable, values: object): Promise<void> {
  return sql.run(`INSERT OR REPLACE INTO ${table} SELECT key, ?1 -> key FROM json_each(?1)`, [
    JSON.stringify(values),
  ]);
}
