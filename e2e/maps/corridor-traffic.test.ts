import { afterAll, beforeAll } from 'vitest';

import { defineCorridorTests } from '../../apps/server/src/traffic/__tests__/corridor-tests.ts';
import { TRAFFIC_VARIABLES } from '../../apps/server/src/traffic/__tests__/traffic-helpers.ts';
import { getReferenceMapFile } from '../../dev/reference-data.ts';
import { startTemporaryServer } from '../../dev/temporary-server.ts';

let server;
beforeAll(async () => {
  server = await startTemporaryServer({
    mapFiles: [getReferenceMapFile('synthetic-corridor')],
    variables: TRAFFIC_VARIABLES,
  });
});
afterAll(() => server?.stop());

defineCorridorTests(() => server, { lat: 46.956, lng: 1.9348 }, { lat: 46.956, lng: 4.0652 });
