import { expect, test } from 'vitest';

import {
  ARRIVAL_TEXT,
  createSyntheticRoute,
  driveStraight,
  EXIT_TEXT,
  getAnnouncements,
  MOTORWAY_ROUTE,
  startDrive,
} from './fixtures.ts';

function getLeadTimesS(replay, step, stepOffsetM, speedKmh) {
  return getAnnouncements(replay, 'maneuver')
    .filter(({ announcement }) => announcement.step === step)
    .map(({ offsetM }) => (stepOffsetM - offsetM) / (speedKmh / 3.6));
}

test('a town drive has an advance and a final prompt for each turn', () => {
  expect(startDrive().driveRoute({ speedKmh: 45 }).getTranscript()).toEqual([
    'Follow First Street. Continue for 1 kilometer',
    'In 300 meters, turn right onto Second Street',
    'Turn right',
    'In 300 meters, turn left onto Third Street',
    'Turn left',
    'In 300 meters, your destination is on your right',
    ARRIVAL_TEXT,
  ]);
});

test.each([30, 50, 80])('at %i km/h, prompts come 25 s and 7 s before a turn', (speedKmh) => {
  const route = createSyntheticRoute([{ distanceM: 2000 }, { maneuver: 'left', distanceM: 1000 }]);
  const replay = startDrive(route).driveRoute({ speedKmh });
  expect(getLeadTimesS(replay, route.steps[1], 2000, speedKmh).map(Math.round)).toEqual([25, 7]);
});

test('a motorway exit has an early prompt too, with its number and destinations', () => {
  const route = createSyntheticRoute(
    [
      { road: { numbers: ['A 81'] }, isMotorway: true, distanceM: 12_000 },
      {
        maneuver: 'exit_right',
        exitNumber: '7a',
        signDestinations: ['Laval', 'Tours'],
        distanceM: 2000,
      },
    ],
    { speedKmh: 110 },
  );
  expect(
    startDrive(route).driveRoute({ toOffsetM: 12_000, speedKmh: 110 }).getTranscript(),
  ).toEqual([
    'Follow A 81. Continue for 12 kilometers',
    'In 2 kilometers, take exit 7a on the right toward Laval and Tours',
    'In 800 meters, take exit 7a on the right toward Laval and Tours',
    'Take exit 7a on the right',
  ]);
});

test('close manoeuvres are chained in one prompt, and shown together', () => {
  const route = createSyntheticRoute([
    { distanceM: 1000 },
    { maneuver: 'right', road: { name: 'Short Lane' }, distanceM: 60 },
    { maneuver: 'left', road: { name: 'Long Road' }, distanceM: 1000 },
  ]);
  const replay = startDrive(route).driveRoute({ toOffsetM: 990, speedKmh: 30 });
  expect(replay.view.progress.followingStep).toBe(route.steps[2]);
  replay.driveRoute({ toOffsetM: 1050, speedKmh: 30 });
  expect(replay.view.progress.followingStep).toBeUndefined();
  expect(replay.getTranscript().slice(1)).toEqual([
    'In 200 meters, turn right onto Short Lane, then turn left',
    'Turn right, then turn left',
    'Turn left onto Long Road',
  ]);
});

test.each([
  [40, []],
  [150, ['Exit the roundabout']],
])('on a roundabout of %i m, the prompts for the exit are %j', (lengthM, expectedPrompts) => {
  const road = { name: 'Ring Road' };
  const route = createSyntheticRoute([
    { distanceM: 1000 },
    { maneuver: 'roundabout', roundaboutExitNumber: 2, road, distanceM: lengthM },
    { maneuver: 'roundabout_exit', road, distanceM: 600 },
  ]);
  expect(
    startDrive(route).driveRoute({ toOffsetM: 1200, speedKmh: 30 }).getTranscript().slice(1),
  ).toEqual([
    'In 200 meters, at the roundabout, take the second exit onto Ring Road',
    'At the roundabout, take the second exit',
    ...expectedPrompts,
  ]);
});

test('a turn just after the start is announced before the car moves', () => {
  const route = createSyntheticRoute([
    { distanceM: 20 },
    { maneuver: 'left', road: { name: 'Main Street' }, distanceM: 500 },
  ]);
  expect(startDrive(route).getTranscript()).toEqual(['Turn left onto Main Street']);
});

test('the opening prompt is the advance prompt when that would follow within seconds', () => {
  const route = createSyntheticRoute([{ distanceM: 400 }, { maneuver: 'left', distanceM: 500 }]);
  const replay = startDrive(route).driveRoute({ toOffsetM: 400, speedKmh: 50 });
  expect(replay.getTranscript()).toEqual(['In 400 meters, turn left', 'Turn left']);
});

test('a street is not named again at a fork on it, nor after the turn onto it', () => {
  const road = { name: 'Main Street' };
  const route = createSyntheticRoute([
    { distanceM: 20 },
    { maneuver: 'left', road, distanceM: 3000 },
    { maneuver: 'keep_right', road, distanceM: 500 },
  ]);
  expect(startDrive(route).driveRoute({ toOffsetM: 2800, speedKmh: 45 }).getTranscript()).toEqual([
    'Turn left onto Main Street',
    'Continue for 3 kilometers',
    'In 300 meters, keep right',
  ]);
});

test('a final prompt expires when the car reaches its turn', () => {
  const replay = startDrive().driveRoute({ toOffsetM: 950, speedKmh: 50 });
  const { expiresAtMs, timeMs } = replay.getEffects('speak').at(-1);
  expect((expiresAtMs - timeMs) / 1000).toBeCloseTo(7, 0);
});

test('the remaining time and distance follow the car', () => {
  const replay = startDrive().driveRoute({ toOffsetM: 1350, speedKmh: 50 });
  const { distanceToStepM, remainingDistanceM, arrivalTimeMs } = replay.view.progress;
  expect(distanceToStepM).toBeCloseTo(650, 0);
  expect(remainingDistanceM).toBeCloseTo(1250, 0);
  expect((arrivalTimeMs - replay.timeMs) / 1000).toBeCloseTo(90, 0);
});

test('an exit that was announced at speed is announced again after a queue', () => {
  const replay = startDrive(MOTORWAY_ROUTE).driveRoute({ toOffsetM: 4800, speedKmh: 110 });
  expect(replay.getTranscript().at(-1)).toBe(EXIT_TEXT);
  replay.effects = [];
  for (let toOffsetM = 4820; toOffsetM < 5000; toOffsetM += 20) {
    replay.driveRoute({ toOffsetM, standstillDurationS: 25 });
  }
  expect(replay.getTranscript().at(-1)).toBe(EXIT_TEXT);
  expect(replay.getTranscript().length).toBeLessThanOrEqual(2);
});

test('a driver who misses an exit is not told to continue', () => {
  const replay = startDrive(MOTORWAY_ROUTE).driveRoute({ toOffsetM: 5000, speedKmh: 110 });
  driveStraight(replay, { headingDeg: 90, durationS: 12, speedKmh: 110 });
  expect(replay.getTranscript().slice(-2)).toEqual([EXIT_TEXT, 'Rerouting']);
});

test('a run of forks to one side names each later fork once', () => {
  const legs = [600, 600, 70, 900].map((distanceM) => ({ maneuver: 'keep_left', distanceM }));
  const replay = startDrive(createSyntheticRoute(legs)).driveRoute({
    toOffsetM: 600,
    speedKmh: 50,
  });
  replay.effects = [];
  expect(replay.driveRoute({ toOffsetM: 1300, speedKmh: 50 }).getTranscript()).toEqual([
    'In 100 meters, keep left, then keep left again',
  ]);
});

test.each([
  [5, 1],
  [80, 0],
])(
  "with an accuracy of %i m, a large roundabout's exit has %i prompts",
  (accuracyM, promptCount) => {
    const route = createSyntheticRoute([
      { distanceM: 500 },
      { maneuver: 'roundabout', roundaboutExitNumber: 3, distanceM: 150 },
      { maneuver: 'roundabout_exit', distanceM: 500 },
    ]);
    const replay = startDrive(route).driveRoute({ speedKmh: 30 }, (fix) => ({ ...fix, accuracyM }));
    expect(getLeadTimesS(replay, route.steps[2], 650, 30)).toHaveLength(promptCount);
  },
);

test.each([
  { sideRoadDistanceM: 200, text: 'Turn right', maxDistanceM: 105, minDistanceM: 90 },
  { sideRoadDistanceM: 70, text: 'Turn right', maxDistanceM: 70, minDistanceM: 55 },
  { sideRoadDistanceM: 40, text: 'In 100 meters, turn right', maxDistanceM: 105, minDistanceM: 90 },
])(
  'with a side road $sideRoadDistanceM m before a turn, the final prompt is $text',
  ({ sideRoadDistanceM, text, minDistanceM, maxDistanceM }) => {
    const route = createSyntheticRoute([
      { distanceM: 1000 },
      { maneuver: 'right', sideRoadDistanceM, distanceM: 500 },
    ]);
    const replay = startDrive(route).driveRoute({ toOffsetM: 1000, speedKmh: 50 });
    expect(replay.getTranscript().slice(2)).toEqual([text]);
    const distanceM = 1000 - replay.getEffects('speak').at(-1).offsetM;
    expect(distanceM).toBeGreaterThan(minDistanceM);
    expect(distanceM).toBeLessThan(maxDistanceM);
  },
);

test('a chained turn beyond a side road is announced with its distance', () => {
  const route = createSyntheticRoute([
    { distanceM: 1000 },
    { maneuver: 'right', distanceM: 100 },
    { maneuver: 'right', sideRoadDistanceM: 60, distanceM: 500 },
  ]);
  const replay = startDrive(route).driveRoute({ toOffsetM: 990, speedKmh: 30 });
  expect(replay.getTranscript().at(-1)).toBe('Turn right, then in 100 meters, turn right');
});

test('an exit just after another one is announced at its usual time, with its distance', () => {
  const route = createSyntheticRoute([
    { distanceM: 3000 },
    { maneuver: 'exit_right', sideRoadDistanceM: 160, distanceM: 1000 },
  ]);
  const replay = startDrive(route).driveRoute({ toOffsetM: 3000, speedKmh: 110 });
  expect(replay.getTranscript().at(-1)).toBe('In 200 meters, take the exit on the right');
});

test.each([
  [30, []],
  [110, ['Keep left']],
])('a fork %i m after an exit at 80 km/h has the prompts %j', (distanceM, expectedPrompts) => {
  const route = createSyntheticRoute(
    [
      { distanceM: 2000 },
      { maneuver: 'exit_right', distanceM },
      { maneuver: 'keep_left', signDestinations: ['Laval'], distanceM: 900 },
    ],
    { speedKmh: 80 },
  );
  const replay = startDrive(route).driveRoute({ toOffsetM: 2000 + distanceM, speedKmh: 80 });
  expect(replay.getTranscript().slice(2)).toEqual([
    'Take the exit on the right, then keep left',
    ...expectedPrompts,
  ]);
});

test("an exit's sign is not read again at the next fork", () => {
  const signDestinations = ['Laval'];
  const route = createSyntheticRoute([
    { distanceM: 1000 },
    { maneuver: 'exit_right', signDestinations, distanceM: 600 },
    { maneuver: 'keep_left', signDestinations, distanceM: 900 },
  ]);
  const replay = startDrive(route).driveRoute({ toOffsetM: 1400, speedKmh: 45 });
  expect(replay.getTranscript().at(-1)).toBe('In 300 meters, keep left');
});
