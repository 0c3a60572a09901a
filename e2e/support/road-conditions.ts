import { getPositionAtOffset, measurePolyline, slicePolyline } from '@virage/geo';

import { SAMPLE_LOCATIONS } from '../../dev/sample-map/index.ts';
import type { TemporaryServer } from '../../dev/temporary-server.ts';

/** Puts a jam and roadworks on the sample town's south approach, which has no way round. */
export async function addJamAndIncident(server: TemporaryServer): Promise<void> {
  const { client, environment } = server;
  const route = await client.fetchMainRoute({
    origin: SAMPLE_LOCATIONS.southApproach,
    destination: SAMPLE_LOCATIONS.centralBridge,
  });
  const line = measurePolyline(route.polyline);
  await client.fetchBody('POST', '/traffic/feed', {
    token: environment.variables.TRAFFIC_FEED_TOKEN,
    body: { segments: [{ polyline: slicePolyline(line, 0, 260), speedKmh: 6, ttlS: 3600 }] },
  });
  const { point, bearingDeg } = getPositionAtOffset(line, 100);
  const { token } = await server.signIn('reporter@example.com', 'Camille');
  await client.fetchBody('POST', '/incidents', {
    token,
    body: { ...point, type: 'construction', heading: bearingDeg, comment: 'One lane only' },
  });
}
