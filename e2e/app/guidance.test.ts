import { getDistanceM, measurePolyline, projectOntoPolyline } from '@virage/geo';
import { expect, test } from 'vitest';

import { SAMPLE_LOCATIONS } from '../../dev/sample-map/town-plan.ts';
import { setUpAppSuite } from '../support/app-suite.ts';
import { getManeuverPanel, isActiveRouteDrawn, startDriveToPin } from '../support/driving.ts';
import { verifyDriveWithMissedTurn } from '../support/missed-turn-drive.ts';

const { pharmacy, centralBridge, cameraApproach, cameraExit, camera } = SAMPLE_LOCATIONS;
const app = setUpAppSuite();

test('guides through the sample town from a dropped pin to arrival, with one missed turn', async () => {
  const phone = await app.openPhone();
  await verifyDriveWithMissedTurn(phone, pharmacy, 'en');
  expect(
    (await phone.getSpokenTexts()).filter((text) => /you have arrived/i.test(text)),
  ).toHaveLength(1);
});

test('acceptance check 4: 60 m off the route for 6 s at 30 km/h draws a new route within 10 s', async () => {
  const phone = await app.openPhone();
  const { simulator } = phone;
  await startDriveToPin(phone, pharmacy);
  const firstRoute = await simulator.getActiveRoute();
  await simulator.driveRoute({ speedKmh: 30, durationS: 8 });

  // Seven fixes span 6 s. The clock then stops, so the new route takes none of the 10 s.
  await simulator.driveRoute({
    speedKmh: 30,
    durationS: 7,
    lateralOffsetM: 60,
    shouldFreezeTime: true,
  });

  await expect
    .poll(async () => (await simulator.getSessionStates()).slice(-2))
    .toEqual(['rerouting', 'guiding']);
  expect((await simulator.getActiveRoute()).polyline).not.toEqual(firstRoute.polyline);
  await expect.poll(() => isActiveRouteDrawn(phone)).toBe(true);
});

test('acceptance check 8: 70 km/h through a 40 km/h danger zone alerts once in 30 s', async () => {
  const phone = await app.openPhone({ position: cameraApproach, headingDeg: 90 });
  const { simulator, page } = phone;
  await startDriveToPin(phone, cameraExit);

  await simulator.driveRoute({ speedKmh: 70, distanceM: 400, shouldFreezeTime: true });
  await page.getByRole('alert').getByText('Danger zone').waitFor();
  await page.getByRole('img', { name: 'Speed limit 40 km/h' }).waitFor();
  await page.getByRole('img', { name: 'Speed 70 km/h, over the limit' }).waitFor();
  await simulator.driveRoute({ speedKmh: 70 });
  await simulator.advanceSeconds(10);

  const { spokenPrompts } = await simulator.getDeviceOutput();
  const alerts = spokenPrompts.filter(({ text }) =>
    /danger zone|speed limit|slow down/i.test(text),
  );
  expect(alerts).toHaveLength(1);
  expect(getDistanceM(alerts[0].position, camera)).toBeLessThan(400);
  expect((await simulator.getTimeMs()) - alerts[0].timeMs).toBeGreaterThan(30_000);
  expect(spokenPrompts.filter(({ text }) => /camera/i.test(text))).toEqual([]);
});

test('acceptance check 12: in airplane mode the prompts continue, with no reroute', async () => {
  const phone = await app.openPhone();
  const { simulator } = phone;
  await startDriveToPin(phone, pharmacy);
  const route = await simulator.getActiveRoute();

  await phone.page.context().setOffline(true);
  await phone.getText('No connection. Guidance continues').waitFor();
  await simulator.driveRoute({ speedKmh: 50 });

  await getManeuverPanel(phone).getByText('You have arrived').waitFor();
  await expect
    .poll(async () => (await phone.getSpokenTexts()).join(' '))
    .toMatch(/roundabout.*turn (left|right) onto Boulevard de la Liberté.*you have arrived/i);
  expect(await simulator.getSessionStates()).not.toContain('rerouting');
  expect((await simulator.getActiveRoute()).id).toBe(route.id);
});

test('when tiles fail to load, the map stays mounted and the route and the car are drawn', async () => {
  const phone = await app.openPhone({ position: centralBridge });
  const { simulator, page } = phone;
  const canvas = await page.locator('canvas').first().elementHandle();
  const failedUrls = [];
  page.context().on('requestfailed', (request) => failedUrls.push(request.url()));
  await page.context().route('**/tiles/**', (request) => request.abort());

  await startDriveToPin(phone, pharmacy);
  await simulator.driveRoute({ remainingDistanceM: 100 });
  await expect.poll(() => failedUrls).toContainEqual(expect.stringContaining('/tiles/'));

  expect(await canvas.evaluate((element) => element.isConnected)).toBe(true);
  await expect.poll(() => isActiveRouteDrawn(phone, -2)).toBe(true);
  await page.getByRole('img', { name: 'Your car' }).waitFor();
  await getManeuverPanel(phone)
    .getByText(/on your (left|right)/)
    .waitFor();
});

test('after the app is killed, it offers to resume the drive where the car is', async () => {
  const phone = await app.openPhone({ position: centralBridge });
  const { simulator } = phone;
  await startDriveToPin(phone, pharmacy);
  await simulator.driveRoute({ distanceM: 300 });

  await phone.restartApp();
  await phone.getButton('Resume').click();
  await getManeuverPanel(phone).waitFor();
  await simulator.advanceSeconds(2);

  const line = measurePolyline((await simulator.getActiveRoute()).polyline);
  expect(projectOntoPolyline(line, await simulator.getPosition()).distanceM).toBeLessThan(5);
  await simulator.driveRoute();
  await getManeuverPanel(phone).getByText('You have arrived').waitFor();
});
