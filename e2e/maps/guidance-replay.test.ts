import { getCumulativeDistancesM } from '@virage/geo';
import { expect, onTestFinished, test } from 'vitest';

import { GuidanceReplay } from '../../dev/drive-simulator/guidance-replay.ts';
import { readReferenceCases, startReferenceServer } from '../../dev/reference-data.ts';

const ROUTE_CASES = readReferenceCases('routes');
const MAP_NAMES = [...new Set(ROUTE_CASES.map(({ map }) => map))];

/** Returns a description of each fault in a noisy drive along `route`. */
function findDriveFaults(route, seed) {
  const replay = new GuidanceReplay()
    .startDrive(route)
    .driveRoute({ seed, noiseSigmaM: 10, standstillDurationS: 20 });
  const prompts = replay.getEffects('speak');
  const offsetsM = getCumulativeDistancesM(route.polyline);
  const faults = replay.getEffects('request_route').map(({ offsetM }) => `reroute at ${offsetM} m`);

  for (const [index, step] of route.steps.entries()) {
    // The prompt for a roundabout names its exit.
    const isImplied = route.steps[index - 1]?.maneuver === 'roundabout';
    if (
      index === 0 ||
      step.maneuver === 'arrive' ||
      (step.maneuver === 'roundabout_exit' && isImplied)
    )
      continue;
    const isAnnounced = prompts.some(
      ({ announcement, offsetM }) =>
        [announcement.step, announcement.followingStep].includes(step) &&
        offsetM <= offsetsM[step.polylineIndex],
    );
    if (!isAnnounced) faults.push(`step ${index} (${step.maneuver}) was not announced in time`);
  }

  const arrivalCount = prompts.filter(
    ({ announcement }) =>
      announcement.step?.maneuver === 'arrive' && announcement.distanceM === undefined,
  ).length;
  if (arrivalCount !== 1) faults.push(`${arrivalCount} arrivals`);
  return faults.map((fault) => `case ${seed}: ${fault}`);
}

test.each(MAP_NAMES)('every trip in %s is guided through GPS noise of 10 m', async (mapName) => {
  const server = await startReferenceServer(mapName);
  onTestFinished(() => server.stop());
  const faults = [];
  for (const [caseIndex, { map, origin, destination }] of ROUTE_CASES.entries()) {
    if (map !== mapName) continue;
    const body = { origin, destination, maxRouteCount: 1 };
    const { routes } = await server.client.fetchBody('POST', '/routes', { body });
    faults.push(...findDriveFaults(routes[0], caseIndex));
  }
  expect(faults).toEqual([]);
});
