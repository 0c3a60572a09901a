import { PARKING_LOOP_MAX_DISTANCE_M } from '@virage/contracts';
import { measurePolyline, projectOntoPolyline, toPoint } from '@virage/geo';
import { expect, test } from 'vitest';

import { getPlanPoint, SAMPLE_LOCATIONS } from '../../dev/sample-map/town-plan.ts';
import { setUpAppSuite } from '../support/app-suite.ts';
import { getManeuverPanel, isActiveRouteDrawn, startDriveToPin } from '../support/driving.ts';

const app = setUpAppSuite();

async function openParkingSheet(remainingDistanceM) {
  const phone = await app.openPhone({ position: getPlanPoint([0, -120]) });
  await startDriveToPin(phone, SAMPLE_LOCATIONS.pharmacy);
  expect(await phone.getButton('Parking').count()).toBe(0);
  await phone.simulator.driveRoute({ remainingDistanceM });
  await phone.getButton('Parking').click();
  return { phone, sheet: phone.page.getByRole('region', { name: 'Parking nearby' }) };
}

test('acceptance check 9: "Spot too tight" starts a loop of at most 2 km that passes the destination', async () => {
  const { phone, sheet } = await openParkingSheet(150);
  const { simulator } = phone;
  const destination = toPoint((await simulator.getActiveRoute()).polyline.at(-1));

  await phone.getButton('Spot too tight').click();
  await sheet.waitFor({ state: 'detached' });

  const loop = await simulator.getActiveRoute();
  const passage = projectOntoPolyline(measurePolyline(loop.polyline), destination);
  expect(loop.kind).toBe('parking_loop');
  expect(loop.distanceM).toBeLessThanOrEqual(PARKING_LOOP_MAX_DISTANCE_M);
  expect(passage.distanceM).toBeLessThan(50);
  await expect.poll(() => isActiveRouteDrawn(phone)).toBe(true);

  await simulator.driveRoute({ speedKmh: 30, remainingDistanceM: 120 });
  expect((await simulator.getSessionStates()).at(-1)).toBe('guiding');
});

test('a listed car park is pinned and routed to, and then the way to the destination is shown', async () => {
  const { phone, sheet } = await openParkingSheet(480);
  const carParkRow = sheet.getByRole('button', { name: /\d+ spaces/ }).first();
  const [name] = (await carParkRow.getAttribute('aria-label')).split(', ');
  await phone.getButton(name).waitFor({ state: 'attached' });

  await carParkRow.click();
  await sheet.waitFor({ state: 'detached' });
  await phone.simulator.driveRoute({ speedKmh: 30 });

  await getManeuverPanel(phone)
    .getByRole('group', { name: /^\d+\sm\. On foot to / })
    .waitFor();
});
