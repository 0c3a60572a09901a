import { getDistanceM } from '@virage/geo';
import { expect, test } from 'vitest';

import { getPlanPoint, SAMPLE_LOCATIONS } from '../../dev/sample-map/town-plan.ts';
import { signInOnPhone } from '../support/account-steps.ts';
import { setUpAppSuite } from '../support/app-suite.ts';
import { getManeuverPanel, openTripMenu, startDriveToPin } from '../support/driving.ts';

const { cameraApproach, cameraExit, townHall } = SAMPLE_LOCATIONS;
/** On the south side of the D 751, so that the route follows the D 12 through the town. */
const DESTINATION = getPlanPoint([270, 410]);
const app = setUpAppSuite();

async function countStops({ simulator }) {
  return (await simulator.getActiveRoute()).steps.filter(({ maneuver }) => maneuver === 'waypoint')
    .length;
}

async function addStopAlongRoute(phone, categoryName) {
  await openTripMenu(phone);
  await phone.getButton(categoryName).click();
  await phone
    .getButton(/, In .+, (\+\d+\smin|On the way)$/)
    .first()
    .click();
  await phone.getButton('Mute').waitFor();
}

test('three taps add a place along the route as a stop, which is announced', async () => {
  const phone = await app.openPhone();
  await startDriveToPin(phone, DESTINATION);

  await addStopAlongRoute(phone, 'Fuel');
  expect(await countStops(phone)).toBe(1);
  await phone.simulator.driveRoute({ speedKmh: 50 });

  await expect
    .poll(async () => (await phone.getSpokenTexts()).join(' '))
    .toMatch(/your stop is on your.*you have arrived/i);
});

test('a stop can be skipped, and the destination replaced, without ending guidance', async () => {
  const phone = await app.openPhone();
  await startDriveToPin(phone, DESTINATION);
  await addStopAlongRoute(phone, 'Food');

  await openTripMenu(phone);
  await phone.getButton(/^Skip /).click();
  await expect.poll(() => countStops(phone)).toBe(0);

  await openTripMenu(phone);
  await phone.getButton('Change destination').click();
  await phone.page.getByRole('textbox', { name: 'Search' }).fill('École du Moulin');
  await phone.getButton(/^École du Moulin, /).click();
  await phone.getButton('End').click();
  await phone.getText('Guidance to École du Moulin will stop.').waitFor();
  expect(await phone.simulator.getSessionStates()).toEqual(['idle', 'previewing', 'guiding']);
});

test('alerts only speaks a speed alert, but no manoeuvre', async () => {
  const phone = await app.openPhone({ position: cameraApproach, headingDeg: 90 });
  await startDriveToPin(phone, townHall);
  await openTripMenu(phone);
  await phone.page.getByRole('radio', { name: 'Alerts only' }).click();
  const earlierPromptCount = (await phone.getSpokenTexts()).length;

  await phone.simulator.driveRoute({ speedKmh: 70 });

  const transcript = (await phone.getSpokenTexts()).slice(earlierPromptCount).join(' ');
  expect(transcript).toMatch(/danger zone/i);
  expect(transcript).not.toMatch(/turn (left|right)/i);
});

test('Share ETA passes the arrival time to the share sheet', async () => {
  const phone = await app.openPhone();
  await startDriveToPin(phone, DESTINATION);
  await phone.simulator.driveRoute({ durationS: 2, shouldFreezeTime: true });
  const arrivalTime = await phone.getText(/^\d\d:\d\d$/).textContent();

  await openTripMenu(phone);
  await phone.getButton('Share ETA').click();

  const { sharedTexts } = await phone.simulator.getDeviceOutput();
  expect(sharedTexts).toEqual([expect.stringContaining(`arriving at about ${arrivalTime}.`)]);
});

test("the road's chat opens from Guidance, which keeps speaking behind it", async () => {
  const phone = await app.openPhone();
  await signInOnPhone(phone, app.server, { email: 'driver@example.com', nickname: 'driver' });
  await startDriveToPin(phone, DESTINATION);

  await openTripMenu(phone);
  await phone.getButton(/^Road chat, D\s12/).click();
  await phone.page.getByRole('heading', { name: /D\s12/ }).waitFor();
  await phone.simulator.driveRoute({ remainingDistanceM: 250 });

  expect((await phone.getSpokenTexts()).join(' ')).toMatch(
    /turn right onto Boulevard de la Liberté/i,
  );
  await phone.getButton('Back').click();
  await getManeuverPanel(phone).waitFor();
});

test('without a destination, the Map follows the car and warns of the road ahead, but not in the background', async () => {
  const { token } = await app.server.signIn('reporter@example.com', 'reporter');
  const report = { type: 'police', ...getPlanPoint([-1400, 420]), heading: 270 };
  await app.server.client.fetchBody('POST', '/incidents', { token, body: report });
  const { routes } = await app.server.client.fetchBody('POST', '/routes', {
    body: { origin: cameraExit, destination: cameraApproach },
  });
  const phone = await app.openPhone({ position: cameraExit, headingDeg: 270 });
  const { simulator, page } = phone;

  await simulator.drivePolyline(routes[0].polyline, {
    speedKmh: 70,
    distanceM: 140,
    shouldFreezeTime: true,
  });
  await page.getByRole('img', { name: 'Speed 70 km/h' }).waitFor();
  await page.getByRole('img', { name: 'Speed limit 70 km/h' }).waitFor();
  await page
    .getByRole('alert')
    .getByText(/^Police check in \d+\sm$/)
    .waitFor();
  expect(
    getDistanceM((await simulator.getMapCamera()).center, await simulator.getPosition()),
  ).toBeLessThan(30);
  expect((await simulator.getDeviceOutput()).keepAwakeLockCount).toBe(1);

  await simulator.drivePolyline(routes[0].polyline, {
    speedKmh: 70,
    distanceM: 240,
    shouldFreezeTime: true,
  });
  await page.getByRole('alert').getByText('Danger zone').waitFor();

  await simulator.setInForeground(false);
  await expect.poll(() => simulator.getDeviceOutput()).toMatchObject({ keepAwakeLockCount: 0 });
  expect((await simulator.getDeviceOutput()).notification).toBeUndefined();
});
