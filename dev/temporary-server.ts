import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import type { OsmBuilder } from './osm/osm-builder.ts';
import type { SignedInUser } from './server-client.ts';
import { runServerCommand, type ServerProcess, startServerProcess } from './server-process.ts';
import { createTemporaryEnvironment, type TemporaryEnvironment } from './temporary-environment.ts';

/** A path, or a generated map. */
type MapFile = string | OsmBuilder;

export interface TemporaryServer extends ServerProcess {
  environment: TemporaryEnvironment;
  signIn(email: string, nickname?: string): Promise<SignedInUser>;
}

/** Writes the generated maps among `mapFiles`, and returns the paths of all. */
export function writeMapFiles(
  { temporaryDirectory }: TemporaryEnvironment,
  mapFiles: MapFile[],
): Promise<string[]> {
  return Promise.all(
    mapFiles.map(async (file) =>
      typeof file === 'string'
        ? file
        : file.writeFile(join(temporaryDirectory, `${randomUUID()}.osm`)),
    ),
  );
}

export async function importMapFiles(
  environment: TemporaryEnvironment,
  mapFiles: MapFile[],
): Promise<void> {
  await runServerCommand(
    'import-map',
    await writeMapFiles(environment, mapFiles),
    environment.variables,
  );
}

/** Starts the built server in a process of its own. `stop` also removes its database and files. */
export async function startTemporaryServer({
  mapFiles = [],
  variables = {},
}: { mapFiles?: MapFile[]; variables?: Record<string, string> } = {}): Promise<TemporaryServer> {
  const environment = await createTemporaryEnvironment();
  Object.assign(environment.variables, variables);
  try {
    if (mapFiles.length > 0) await importMapFiles(environment, mapFiles);
    const server = await startServerProcess(environment.variables);
    return {
      ...server,
      environment,
      signIn: (email, nickname) => server.client.signIn(environment.mailServer, email, nickname),
      async stop(signal) {
        await server.stop(signal);
        await environment.dispose();
      },
    };
  } catch (error) {
    await environment.dispose();
    throw error;
  }
}
