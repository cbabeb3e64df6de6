import type { Database } from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/platform/types';
import type { FaultInjector } from './faultInjector';

/** Adapts a sql.js database, so that the tests and the preview run the app's real SQL. */
export function createSqlJsConnection(
  database: Database,
  faults?: FaultInjector,
): SqlConnection {
  return {
    async execute(script) {
      faults?.checkOperation(`sql ${script.trim()}`);
      database.exec(script);
    },
    async run(statement, parameters) {
      faults?.checkOperation(`sql ${statement.trim()}`);
      database.run(statement, parameters ?? []);
    },
    async query<Row>(statement: string, parameters?: SqlValue[]) {
      faults?.checkOperation(`sql ${statement.trim()}`);
      const prepared = database.prepare(statement, parameters);
      try {
        const rows: Row[] = [];
        while (prepared.step()) {
          rows.push(prepared.getAsObject() as Row);
        }
        return rows;
      } finally {
        prepared.free();
      }
    },
  };
}
