import { REROUTE_INTERVAL_S } from '@virage/contracts';
import { projectOntoPolyline } from '@virage/geo';
import { expect, test } from 'vitest';

import { SAMPLE_LOCATIONS } from '../../dev/sample-map/town-plan.ts';
import { SimulatedTrip } from '../../dev/simulated-drivers/simulated-trip.ts';
import { setUpAppSuite } from '../support/app-suite.ts';
import { isActiveRouteDrawn, startDriveToPin } from '../support/driving.ts';

const { centralBridge, pharmacy } = SAMPLE_LOCATIONS;
const app = setUpAppSuite();

/** Restarts the app, because Playwright reports only the sockets that open from now on. */
async function recordSocketFrames(phone) {
  const frames = [];
  phone.page.on('websocket', (socket) => {
    for (const event of ['framesent', 'framereceived'])
      socket.on(event, ({ payload }) => frames.push(payload));
  });
  await phone.restartApp();
  await phone.simulator.advanceSeconds(1);
  return frames;
}

/** In Socket.IO's frames, `42<id>` is an event and `43<id>` is its acknowledgement. */
const ROUTE_SUBSCRIPTION_PATTERN = /^42(\d+)\["incident:subscribe-route".*^43\1\[\{"ok":true/ms;

test('a feed closure ahead reroutes a guided driver without waiting for the 2-minute refresh', async () => {
  const phone = await app.openPhone();
  const { simulator } = phone;
  const frames = await recordSocketFrames(phone);
  await startDriveToPin(phone, pharmacy);
  await expect.poll(() => frames.join('\n')).toMatch(ROUTE_SUBSCRIPTION_PATTERN);
  // With the phone's clock stopped, only the server's event can cause a refresh.
  await simulator.driveRoute({
    speedKmh: 20,
    durationS: 2 * REROUTE_INTERVAL_S,
    shouldFreezeTime: true,
  });

  const trip = new SimulatedTrip(await simulator.getActiveRoute());
  const { offsetM } = projectOntoPolyline(trip.line, centralBridge);
  const [bridge] = trip.getEdges(offsetM, offsetM + 1);
  const polyline = trip.getPolyline(bridge.fromOffsetM, bridge.toOffsetM);
  await app.server.client.fetchBody('POST', '/traffic/feed', {
    token: app.server.environment.variables.TRAFFIC_FEED_TOKEN,
    body: { segments: [{ polyline, closed: true, ttlS: 3600 }] },
  });
  await expect
    .poll(async () => (await simulator.getActiveRoute()).edges.ids)
    .not.toContain(bridge.id);
  await expect.poll(() => isActiveRouteDrawn(phone)).toBe(true);

  await simulator.driveRoute({ speedKmh: 40 });
  expect((await simulator.getSessionStates()).slice(-2)).toEqual(['guiding', 'arrived']);
  expect((await phone.getSpokenTexts()).filter((text) => text.includes('closed'))).toEqual([
    'The road ahead is closed. Taking another route',
  ]);
});
