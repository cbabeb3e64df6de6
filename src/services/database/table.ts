import type { SqlConnection, SqlValue } from '../../platform/types';

/** Well below SQLite's limit of 32,766 parameters per statement. */
const MAX_PARAMETER_COUNT = 2000;

export type SqlRow = Record<string, SqlValue>;

/** Maps records to the rows of one table. Each column is named after its field. */
export interface Table<Item> {
  /** Converts a row in place, for speed. Extra columns stay as they are. */
  parseRow(row: SqlRow): Item;
  selectAll(sql: SqlConnection): Promise<Item[]>;
  selectByIds(sql: SqlConnection, ids: string[]): Promise<Item[]>;
  /** Rejects an item whose key exists. */
  insertAll(sql: SqlConnection, items: Item[]): Promise<void>;
  /** Inserts the item, or updates the row with its id. */
  upsertOne(sql: SqlConnection, item: Item): Promise<void>;
  deleteById(sql: SqlConnection, id: string): Promise<void>;
}

interface TableDefinition<Item> {
  name: string;
  columns: (keyof Item & string)[];
  jsonColumns?: (keyof Item & string)[];
  booleanColumns?: (keyof Item & string)[];
}

export function listColumns<Shape extends object>(schema: {
  shape: Shape;
}): (keyof Shape & string)[] {
  return Object.keys(schema.shape) as (keyof Shape & string)[];
}

/** Restricts selectStatement, which has no WHERE clause of its own, to the ids. */
export async function selectRowsByIds(
  sql: SqlConnection,
  selectStatement: string,
  ids: string[],
): Promise<SqlRow[]> {
  if (ids.length === 0) {
    return [];
  }
  return sql.query(
    `${selectStatement} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

export function createTable<Item>(
  definition: TableDefinition<Item>,
): Table<Item> {
  const { name, columns, jsonColumns = [], booleanColumns = [] } = definition;
  const insertPrefix = `INSERT INTO ${name} (${columns.join(', ')}) VALUES`;
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns.map(column => `${column} = excluded.${column}`);
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);

  function toParameters(item: Item): SqlValue[] {
    return columns.map(column => {
      const value = item[column];
      if (jsonColumns.includes(column)) {
        return JSON.stringify(value);
      }
      return booleanColumns.includes(column)
        ? Number(value)
        : (value as SqlValue);
    });
  }

  function parseRow(row: Record<string, unknown>): Item {
    for (const column of jsonColumns) {
      row[column] = JSON.parse(row[column] as string);
    }
    for (const column of booleanColumns) {
      row[column] = row[column] === 1;
    }
    return row as Item;
  }

  return {
    parseRow,
    async selectAll(sql) {
      const rows = await sql.query<SqlRow>(`SELECT * FROM ${name}`);
      return rows.map(parseRow);
    },
    async selectByIds(sql, ids) {
      const rows = await selectRowsByIds(sql, `SELECT * FROM ${name}`, ids);
      return rows.map(parseRow);
    },
    async insertAll(sql, items) {
      for (let start = 0; start < items.length; start += batchSize) {
        const batch = items.slice(start, start + batchSize);
        const placeholders = batch.map(() => rowPlaceholders).join(', ');
        await sql.run(
          `${insertPrefix} ${placeholders}`,
          batch.flatMap(toParameters),
        );
      }
    },
    upsertOne: (sql, item) =>
      sql.run(
        `${insertPrefix} ${rowPlaceholders} ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
        toParameters(item),
      ),
    deleteById: (sql, id) => sql.run(`DELETE FROM ${name} WHERE id = ?`, [id]),
  };
}
