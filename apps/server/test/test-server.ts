import { SchedulerRegistry } from '@nestjs/schedule';
import { DataSource } from 'typeorm';

import { ServerClient } from '../../../dev/server-client.ts';
import { createTemporaryEnvironment } from '../../../dev/temporary-environment.ts';
import { writeMapFiles } from '../../../dev/temporary-server.ts';
import { Clock } from '../src/common/clock.ts';
import { ServerConfig } from '../src/config/server-config.ts';
import { runWithDatabase } from '../src/database/data-source.ts';
import { importMap } from '../src/map-import/import-map.ts';
import { startServer } from '../src/start-server.ts';

/** Runs with real time, plus an offset that a test advances. */
class TestClock extends Clock {
  offsetMs = 0;

  getTimeMs() {
    return Date.now() + this.offsetMs;
  }

  advanceSeconds(seconds) {
    this.offsetMs += seconds * 1000;
  }
}

/** Each of `mapFiles` is a path or an `OsmBuilder`. */
export async function importTestMap(environment, mapFiles) {
  const { variables } = environment;
  const files = await writeMapFiles(environment, mapFiles);
  return runWithDatabase(variables.DATABASE_URL, (dataSource) =>
    importMap({ dataSource, mapDataDirectory: variables.MAP_DATA_DIRECTORY, files }),
  );
}

/**
 * Starts the whole server in this process, on its own database, map directory and SMTP server.
 * `mapFiles` are imported first, and `variables` override the environment variables.
 */
export async function startTestServer({ mapFiles = [], variables = {}, logDestination } = {}) {
  const environment = await createTemporaryEnvironment();
  const clock = new TestClock();
  const server = {
    environment,
    clock,
    application: undefined,
    client: undefined,
    dataSource: undefined,
    signIn: (email, nickname) => server.client.signIn(environment.mailServer, email, nickname),
    /** Replaces `application`, `client` and `dataSource`, and keeps the database and the map. */
    async restart(changedVariables = {}) {
      await closeApplication();
      await openApplication(changedVariables);
    },
    /** No `@Interval` method starts again until `restart`. */
    cancelIntervals() {
      const scheduler = server.application.get(SchedulerRegistry);
      for (const name of scheduler.getIntervals()) scheduler.deleteInterval(name);
    },
    async stop() {
      await closeApplication();
      await environment.dispose();
    },
  };

  async function openApplication(changedVariables = {}) {
    const config = new ServerConfig({
      LOG_LEVEL: 'error',
      ...environment.variables,
      ...variables,
      ...changedVariables,
    });
    server.application = await startServer(config, { clock, logDestination });
    server.client = new ServerClient(await server.application.getUrl());
    server.dataSource = server.application.get(DataSource);
  }

  async function closeApplication() {
    server.client.closeSockets();
    await server.application.close();
  }

  try {
    if (mapFiles.length > 0) await importTestMap(environment, mapFiles);
    await openApplication();
  } catch (error) {
    await environment.dispose();
    throw error;
  }
  return server;
}
