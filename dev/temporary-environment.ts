import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTemporaryDatabase, dropDatabase } from './database.ts';
import { type MailServer, startMailServer } from './mail-server.ts';

export type ServerVariables = Record<string, string> & {
  DATABASE_URL: string;
  MAP_DATA_DIRECTORY: string;
  TRAFFIC_FEED_TOKEN: string;
};

export interface TemporaryEnvironment {
  /** The environment variables that start a server on this database, map directory and mail server. */
  variables: ServerVariables;
  /** For the files of a test. It is removed with the rest. */
  temporaryDirectory: string;
  mailServer: MailServer;
  dispose(): Promise<void>;
}

/** Creates what one test or benchmark needs to run a server, apart from a developer's own data. */
export async function createTemporaryEnvironment(): Promise<TemporaryEnvironment> {
  const databaseUrl = await createTemporaryDatabase();
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'virage-'));
  const mailServer = await startMailServer();
  return {
    variables: {
      DATABASE_URL: databaseUrl,
      MAP_DATA_DIRECTORY: join(temporaryDirectory, 'maps'),
      SMTP_URL: mailServer.smtpUrl,
      MAIL_FROM: 'Virage <no-reply@virage.test>',
      JWT_SECRET: randomBytes(32).toString('hex'),
      TRAFFIC_FEED_TOKEN: randomBytes(16).toString('hex'),
      PORT: '0',
      TRUST_PROXY: 'loopback',
    },
    temporaryDirectory,
    mailServer,
    async dispose() {
      await Promise.all([
        mailServer.stop(),
        dropDatabase(databaseUrl),
        rm(temporaryDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
