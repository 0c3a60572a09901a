import { DataSource, type DataSourceOptions } from 'typeorm';

import { OperatorError } from '../common/operator-error.ts';
import { getDriverErrorCode } from './database-errors.ts';
import { createDriverOptions } from './driver-options.ts';
import { migrations } from './migrations/index.ts';

const MIGRATION_LOCK_TIMEOUT_S = 600;

export function createDataSourceOptions(databaseUrl: string) {
  return {
    type: 'mysql',
    charset: 'utf8mb4_bin',
    timezone: 'Z',
    // OpenStreetMap ids and graph edge ids are BIGINT columns that fit in a JavaScript number.
    supportBigNumbers: true,
    bigNumberStrings: false,
    poolSize: 20,
    // Only mysql2 parses `databaseUrl`. TypeORM's `url` option cuts an IPv6 host at its first colon.
    extra: { ...createDriverOptions(databaseUrl), queueLimit: 10_000 },
    migrations,
  } satisfies DataSourceOptions;
}

/** Connects, and applies the pending migrations. */
export async function openDatabase(options: DataSourceOptions): Promise<DataSource> {
  const dataSource = new DataSource(options);
  try {
    await dataSource.initialize();
  } catch (error) {
    const code = getDriverErrorCode(error);
    if (code === undefined) throw error;
    throw new OperatorError(
      `Cannot connect to the database of DATABASE_URL (${code}). Check that MySQL runs, that the database and its user exist, and that the URL of a remote server ends in ?ssl={}.`,
    );
  }
  await runWithDatabaseLock(dataSource, 'migration', MIGRATION_LOCK_TIMEOUT_S, () =>
    dataSource.runMigrations({ transaction: 'none' }),
  );
  return dataSource;
}

/** Opens the database for the duration of `task`. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  task: (dataSource: DataSource) => Promise<Result>,
): Promise<Result> {
  const dataSource = await openDatabase(createDataSourceOptions(databaseUrl));
  try {
    return await task(dataSource);
  } finally {
    await dataSource.destroy();
  }
}

/** Runs `task` in one process at a time. MySQL releases the lock if that process dies. */
export async function runWithDatabaseLock<Result>(
  dataSource: DataSource,
  lockName: string,
  timeoutS: number,
  task: () => Promise<Result>,
): Promise<Result> {
  // Lock names are server-wide, and at most 64 characters long.
  const qualifiedName = "SHA2(CONCAT(DATABASE(), ':', ?), 256)";
  const queryRunner = dataSource.createQueryRunner();
  try {
    // The connection is idle for as long as `task` runs, which may exceed the default of 8 hours.
    await queryRunner.query('SET SESSION wait_timeout = 604800');
    const [lock] = await queryRunner.manager.query<[{ isAcquired: number }]>(
      `SELECT GET_LOCK(${qualifiedName}, ?) AS isAcquired`,
      [lockName, timeoutS],
    );
    if (!lock.isAcquired)
      throw new OperatorError(
        `Another ${lockName} is in progress. Try again when it has finished.`,
      );
    try {
      return await task();
    } finally {
      await queryRunner.query(`DO RELEASE_LOCK(${qualifiedName})`, [lockName]);
    }
  } finally {
    await queryRunner.release();
  }
}
