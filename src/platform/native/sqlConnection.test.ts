import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from './sqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const database = {
  execAsync: jest.fn(async () => {}),
  runAsync: jest.fn(async () => ({ lastInsertRowId: 1, changes: 1 })),
  getAllAsync: jest.fn(async () => [{ id: 'a' }]),
};

beforeEach(() => {
  jest.clearAllMocks();
  openDatabaseAsync.mockResolvedValue(database);
});

test('opens quadbay.db, where installed apps keep the fleet', async () => {
  await openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('quadbay.db');
});

test('executes a script with several statements in one call', async () => {
  await (await openDatabase()).execute('BEGIN; COMMIT;');
  expect(database.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT;');
});

test('binds the parameters of a statement', async () => {
  await (await openDatabase()).run('SELECT ?, ?', ['a', null]);
  expect(database.runAsync).toHaveBeenCalledWith('SELECT ?, ?', ['a', null]);
});

test('binds an empty list when a query has no parameters', async () => {
  const rows = await (await openDatabase()).query('SELECT id FROM drones');
  expect(database.getAllAsync).toHaveBeenCalledWith(
    'SELECT id FROM drones',
    [],
  );
  expect(rows).toEqual([{ id: 'a' }]);
});
