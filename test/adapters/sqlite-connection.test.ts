import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '@/adapters/sqlite-connection';

const mockDatabase = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));

it('opens the database without finalizing statements on close', async () => {
  await openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('morrowmark.db', {
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

it('runs a script with execAsync', async () => {
  await (await openDatabase()).executeScript('COMMIT');

  expect(mockDatabase.execAsync).toHaveBeenCalledWith('COMMIT');
});

it.each([
  ['run', 'runAsync'],
  ['getAll', 'getAllAsync'],
] as const)('binds the parameters of %s through %s', async (method, libraryMethod) => {
  await (await openDatabase())[method]('SELECT ?, ?', ['a', null]);

  expect(mockDatabase[libraryMethod]).toHaveBeenCalledWith('SELECT ?, ?', ['a', null]);
});
