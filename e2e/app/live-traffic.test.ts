import { PROBE_TRIP_MARGIN_M } from '@virage/contracts';
import { projectOntoPolyline, toPoint } from '@virage/geo';
import { COLORS } from '@virage/theme';
import { expect, test } from 'vitest';

import {
  fetchTraffic,
  listLevels,
} from '../../apps/server/src/traffic/__tests__/traffic-helpers.ts';
import { SAMPLE_LOCATIONS } from '../../dev/sample-map/town-plan.ts';
import { SimulatedTrip } from '../../dev/simulated-drivers/simulated-trip.ts';
import { jamRouteAhead } from '../../dev/simulated-drivers/traffic-jam.ts';
import { TrafficSimulation } from '../../dev/simulated-drivers/traffic-simulation.ts';
import { setUpAppSuite } from '../support/app-suite.ts';
import { isActiveRouteDrawn, startDriveToPin } from '../support/driving.ts';

const { southApproach, centralBridge, pharmacy } = SAMPLE_LOCATIONS;
const app = setUpAppSuite();

test('a driver who shares speeds puts the middle of the trip on the traffic layer', async () => {
  const phone = await app.openPhone();
  await phone.dropPin(pharmacy);
  for (const name of ['Route', 'Go', 'Not now', 'Share speeds'])
    await phone.getButton(name).click();
  const batches = [];
  phone.page.on('request', (request) => {
    if (request.url().endsWith('/traffic/probes')) batches.push(request.postDataJSON());
  });
  await phone.simulator.driveRoute({ speedKmh: 50, durationS: 85 });

  await expect.poll(() => fetchTraffic(app.server, centralBridge)).not.toEqual([]);
  expect(Object.keys(batches[0])).toEqual(['datasetId', 'samples']);
  const segments = await fetchTraffic(app.server, centralBridge);
  expect(new Set(listLevels(segments))).toEqual(new Set(['free']));
  const trip = new SimulatedTrip(await phone.simulator.getActiveRoute());
  for (const { polyline } of segments) {
    const projections = polyline.map((coordinate) =>
      projectOntoPolyline(trip.line, toPoint(coordinate)),
    );
    expect(Math.max(...projections.map(({ distanceM }) => distanceM))).toBeLessThan(5);
  }
  // The layer draws whole edges, so the margin is checked on what the phone sent.
  for (const { edgeId } of batches.flatMap(({ samples }) => samples)) {
    expect(trip.edges.find(({ id }) => id === edgeId).toOffsetM).toBeGreaterThan(
      PROBE_TRIP_MARGIN_M,
    );
  }
});

test('simulated drivers cause a jam that makes a guided driver hear "Faster route found"', async () => {
  const phone = await app.openPhone();
  const { simulator } = phone;
  // The refresh then happens at a fixed offset, 60 m before the roundabout where the routes part.
  await simulator.setTimeScale(0);
  await startDriveToPin(phone, pharmacy);
  const firstRoute = await simulator.getActiveRoute();
  const jam = await jamRouteAhead(app.server.client, firstRoute, 0);
  const countAnnouncements = async () =>
    (await phone.getSpokenTexts()).filter((text) => text.includes('Faster route found')).length;

  await simulator.driveRoute({ speedKmh: 6, durationS: 125 });
  await expect.poll(countAnnouncements).toBe(1);
  const { edges } = await simulator.getActiveRoute();
  expect(edges.ids.filter((id) => jam.edgeIds.has(id))).toEqual([]);
  await expect.poll(() => isActiveRouteDrawn(phone)).toBe(true);

  await simulator.driveRoute({ speedKmh: 40 });
  expect((await simulator.getSessionStates()).at(-1)).toBe('arrived');
  expect(await countAnnouncements()).toBe(1);
  await jam.reportFreeFlow();
});

test('the drivers of `npm run dev` form a jam on the map, which later clears', async () => {
  const simulation = await TrafficSimulation.create(app.server.client, southApproach);
  const runSteps = async (stepCount) => {
    for (let step = 0; step < stepCount; step++) await simulation.runStep();
    return new Set(listLevels(await fetchTraffic(app.server, centralBridge)));
  };
  expect([...(await runSteps(6))]).toEqual(expect.arrayContaining(['free', 'jam']));

  const { simulator } = await app.openPhone();
  await simulator.panMap(centralBridge, 14);
  await expect
    .poll(async () => (await simulator.getDrawnPolylines()).map(({ color }) => color))
    .toContain(COLORS.day.trafficJam);

  await app.closePhones();
  expect(await runSteps(44)).not.toContain('jam');
});
