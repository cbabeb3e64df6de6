import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlConnection } from '../../src/platform/types';
import type { FaultInjector } from '../../test/fakes/faultInjector';
import { createSqlJsConnection } from '../../test/fakes/sqlJsConnection';

const STORAGE_KEY = 'database';

/** Runs SQLite in the page, and copies the database to IndexedDB after each commit. */
export async function openBrowserDatabase(
  faults: FaultInjector,
): Promise<SqlConnection> {
  const { Database } = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const database = new Database(await get<Uint8Array>(STORAGE_KEY));
  const connection = createSqlJsConnection(database, faults);
  return {
    ...connection,
    async execute(script) {
      await connection.execute(script);
      if (script === 'COMMIT') {
        const bytes = database.export();
        // export() reopens the database, which resets its pragmas.
        database.exec('PRAGMA foreign_keys = ON');
        await set(STORAGE_KEY, bytes);
      }
    },
  };
}
