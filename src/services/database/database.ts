import { UserFacingError } from '../../domain/errors';
import { BYTES_PER_MEGABYTE, MAX_DATABASE_BYTES } from '../../domain/limits';
import type { SqlConnection } from '../../platform/types';
import { MIGRATIONS } from './migrations';

type DatabaseTask<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * Runs tasks one at a time on one connection, which it opens and migrates on
 * first use. A task must not call read or write, because it would wait for itself.
 */
export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs the task in a transaction, which rolls back if the task rejects. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

async function runTransaction<Result>(
  sql: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
    await sql.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function queryNumber(
  sql: SqlConnection,
  statement: string,
): Promise<number> {
  const [row] = await sql.query<{ value: number }>(statement);
  return row?.value ?? 0;
}

async function applyMigrations(sql: SqlConnection): Promise<void> {
  const version = await queryNumber(
    sql,
    'SELECT user_version AS value FROM pragma_user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new UserFacingError(
      'Your fleet was saved by a newer Quadbay',
      'Update the app to open it. Your data has not been touched.',
    );
  }
  if (version < MIGRATIONS.length) {
    const scripts = [
      ...MIGRATIONS.slice(version),
      `PRAGMA user_version = ${MIGRATIONS.length};`,
    ];
    await runTransaction(sql, () => sql.execute(scripts.join('')));
  }
}

async function assertWithinSizeLimit(sql: SqlConnection): Promise<void> {
  const byteCount = await queryNumber(
    sql,
    `SELECT (page_count - freelist_count) * page_size AS value
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  if (byteCount > MAX_DATABASE_BYTES) {
    throw new UserFacingError(
      'Your fleet is too large',
      `Quadbay holds up to ${MAX_DATABASE_BYTES / BYTES_PER_MEGABYTE} MB of records, not counting photos. Nothing was changed. Delete old snapshots to make room.`,
    );
  }
}

export function createDatabase(
  openConnection: () => Promise<SqlConnection>,
): Database {
  let connection: SqlConnection | null = null;
  let isMigrated = false;
  let queue: Promise<unknown> = Promise.resolve();

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isMigrated) {
      await connection.execute('PRAGMA foreign_keys = ON');
      await applyMigrations(connection);
      isMigrated = true;
    }
    return connection;
  }

  function enqueueTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = queue.then(getConnection).then(task);
    queue = result.catch(() => {});
    return result;
  }

  return {
    read: enqueueTask,
    write: task =>
      enqueueTask(sql =>
        runTransaction(sql, async () => {
          const result = await task(sql);
          await assertWithinSizeLimit(sql);
          return result;
        }),
      ),
  };
}
