import { randomBytes } from 'node:crypto';

import { createConnection } from 'mysql2/promise';

import { OperatorError } from '../apps/server/src/common/operator-error.ts';
import { createDriverOptions } from '../apps/server/src/database/driver-options.ts';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/virage_dev';

function getDatabaseUrl(): URL {
  const text = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(text) || !text.startsWith('mysql://')) {
    throw new OperatorError(
      'DATABASE_URL is invalid: set it to mysql://user:password@host:3306/virage_dev.',
    );
  }
  return new URL(text);
}

async function runServerStatement(
  serverUrl: URL,
  statement: string,
  databaseName: string,
): Promise<void> {
  try {
    const connection = await createConnection(
      createDriverOptions(new URL(`/${serverUrl.search}`, serverUrl).href),
    );
    await connection.query(statement, [databaseName]).finally(() => connection.end());
  } catch (error) {
    const { code = 'unknown error' } = error as { code?: string };
    const remedy = code.includes('ACCESS_DENIED')
      ? 'set DATABASE_URL to mysql://user:password@host:3306/virage_dev, with a user who may create databases named virage_*'
      : 'start MySQL, or set DATABASE_URL to the address of a running server';
    throw new OperatorError(`Cannot use MySQL at ${serverUrl.host} (${code}): ${remedy}.`);
  }
}

async function createDatabase(serverUrl: URL, databaseName: string): Promise<string> {
  await runServerStatement(
    serverUrl,
    'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4',
    databaseName,
  );
  return new URL(`/${databaseName}${serverUrl.search}`, serverUrl).href;
}

/** Creates the database that `DATABASE_URL` names unless it exists, and returns its URL. */
export async function createDevelopmentDatabase(): Promise<string> {
  const url = getDatabaseUrl();
  return createDatabase(url, url.pathname.slice(1) || 'virage_dev');
}

/** Creates an empty database with a random name on the server of `DATABASE_URL`, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  return createDatabase(getDatabaseUrl(), `virage_test_${randomBytes(6).toString('hex')}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  await runServerStatement(url, 'DROP DATABASE IF EXISTS ??', url.pathname.slice(1));
}
