/** `npm run dev -- [--map <file or URL>] [--lan]` */
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { TileMetadata } from '@virage/contracts';

import { OperatorError } from '../apps/server/src/common/operator-error.ts';
import { runCommand } from '../apps/server/src/common/run-command.ts';
import { createDevelopmentDatabase } from './database.ts';
import { copyMapLibreWorker, MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from './expo.ts';
import { startHttpListener } from './http-listener.ts';
import { startMailServer } from './mail-server.ts';
import { assertPythonInstalled } from './prerequisites.ts';
import { importMapOnce, resolveMapFile } from './runner/development-map.ts';
import { startExpoServer } from './runner/expo-server.ts';
import { getFreePort, getLanAddress } from './runner/network.ts';
import { seedAccounts } from './runner/seed-accounts.ts';
import { SAMPLE_LOCATIONS } from './sample-map/index.ts';
import {
  buildEntranceEditor,
  buildServer,
  REPOSITORY_DIRECTORY,
  startServerProcess,
} from './server-process.ts';
import { startSimulatedDrivers } from './simulated-drivers/index.ts';

const DATA_DIRECTORY = join(REPOSITORY_DIRECTORY, '.data/dev');
const LOOPBACK = '127.0.0.1';

function parseOptions() {
  try {
    return parseArgs({ options: { map: { type: 'string' }, lan: { type: 'boolean' } } }).values;
  } catch {
    throw new OperatorError('Usage: npm run dev -- [--map <file or URL>] [--lan]');
  }
}

/** The secret is kept, so that a sign-in outlasts a restart. */
async function getTokenSecret(): Promise<string> {
  const filePath = join(DATA_DIRECTORY, 'token-secret');
  if (!existsSync(filePath))
    await writeFile(filePath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(filePath, 'utf8');
}

await runCommand(async () => {
  const { map, lan } = parseOptions();
  const host = lan ? '0.0.0.0' : LOOPBACK;
  assertPythonInstalled();
  const serverPort = await getFreePort('PORT', 3000, host);
  const previewPort = await getFreePort('PREVIEW_PORT', 8090, LOOPBACK);
  const metroPort = lan && (await getFreePort('METRO_PORT', 8081, host));
  const mapVariables = {
    DATABASE_URL: await createDevelopmentDatabase(),
    MAP_DATA_DIRECTORY: join(DATA_DIRECTORY, 'maps'),
  };
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const mapFile = await resolveMapFile(map, DATA_DIRECTORY);

  console.log('Building the server and the entrance editor');
  await Promise.all([buildServer(), buildEntranceEditor(), copyMapLibreWorker()]);
  await importMapOnce(mapFile, DATA_DIRECTORY, mapVariables);

  const previewUrl = `http://localhost:${previewPort}`;
  const previewOrigins = [previewUrl, `http://${LOOPBACK}:${previewPort}`];
  const serverUrl = `http://${LOOPBACK}:${serverPort}`;
  const mailServer = await startMailServer();
  const inbox = await startHttpListener(({ headers: { origin = '' } }, response) => {
    if (previewOrigins.includes(origin)) response.setHeader('Access-Control-Allow-Origin', origin);
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(mailServer.emails));
  });
  const server = await startServerProcess({
    ...mapVariables,
    HOST: host,
    PORT: serverPort,
    SMTP_URL: mailServer.smtpUrl,
    MAIL_FROM: 'Virage <no-reply@virage.test>',
    JWT_SECRET: await getTokenSecret(),
    CORS_ORIGINS: previewOrigins.join(),
    TRUST_PROXY: 'loopback',
  });
  await seedAccounts(server.client, mailServer, mapVariables.DATABASE_URL);
  const origin = map
    ? (await server.client.fetchBody<TileMetadata>('GET', '/tiles/metadata')).center
    : SAMPLE_LOCATIONS.southApproach;
  startSimulatedDrivers({ client: server.client, origin });

  const processes = [
    server,
    await startExpoServer(PREVIEW_DIRECTORY, previewPort, ['--web', '--localhost'], {
      EXPO_PUBLIC_API_URL: serverUrl,
      EXPO_PUBLIC_INBOX_URL: inbox.url,
      EXPO_PUBLIC_START_POSITION: `${origin.lat},${origin.lng}`,
    }),
  ];
  const addresses: Record<string, string> = {
    App: previewUrl,
    'Entrance editor': `${serverUrl}/editor/`,
    Server: serverUrl,
    'SMTP server': mailServer.smtpUrl,
    Inbox: inbox.url,
  };
  if (metroPort) {
    const address = getLanAddress();
    processes.push(
      await startExpoServer(MOBILE_DIRECTORY, metroPort, ['--dev-client', '--lan'], {
        EXPO_PUBLIC_API_URL: `http://${address}:${serverPort}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: address,
      }),
    );
    addresses['Development build'] = `http://${address}:${metroPort}`;
  }

  console.log('\nVirage is running. Ctrl-C stops it.\n');
  for (const [label, address] of Object.entries(addresses))
    console.log(`  ${label.padEnd(19)}${address}`);
  await Promise.race(processes.map(({ exit }) => exit));
  throw new OperatorError('The server or Expo has exited, so the rest was stopped.');
});
