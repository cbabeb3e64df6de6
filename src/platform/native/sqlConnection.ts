import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../types';

const DATABASE_FILE_NAME = 'quadbay.db';

export async function openDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    execute: script => database.execAsync(script),
    async run(statement, parameters = []) {
      await database.runAsync(statement, parameters);
    },
    query: (statement, parameters = []) =>
      database.getAllAsync(statement, parameters),
  };
}
