import { INCIDENT_WARNING_DISTANCE_M } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import { expect, test } from 'vitest';

import { getPlanPoint, SAMPLE_LOCATIONS } from '../../dev/sample-map/town-plan.ts';
import { signInOnPhone } from '../support/account-steps.ts';
import { setUpAppSuite } from '../support/app-suite.ts';
import { startDriveToPin } from '../support/driving.ts';

const { cameraApproach } = SAMPLE_LOCATIONS;
/** On the right of the eastbound D 751, so that both cars stay on that road. */
const DESTINATION = getPlanPoint([270, 410]);
const app = setUpAppSuite();

async function reportIncident(phone, typeName) {
  await phone.getButton('Report incident').click();
  await phone.page
    .getByRole('region', { name: 'Report incident' })
    .getByRole('button', { name: typeName })
    .click();
}

test('acceptance check 6: a second device sees reported roadworks, and is warned at about 800 m', async () => {
  const reporter = await app.openPhone({ position: getPlanPoint([-500, 420]), headingDeg: 90 });
  await signInOnPhone(reporter, app.server, {
    email: 'reporter@example.com',
    nickname: 'reporter',
  });
  await startDriveToPin(reporter, DESTINATION);
  const follower = await app.openPhone({ position: cameraApproach, headingDeg: 90 });
  await signInOnPhone(follower, app.server, {
    email: 'follower@example.com',
    nickname: 'follower',
  });
  await startDriveToPin(follower, DESTINATION);
  await follower.getButton('Overview').click();
  const banner = follower.page.getByRole('alert').filter({ hasText: /Roadworks in/ });

  await reportIncident(reporter, 'Roadworks');
  await follower.getButton('Roadworks').waitFor();
  expect(await banner.count()).toBe(0);

  await follower.simulator.driveRoute({ speedKmh: 40, distanceM: 350 });
  await banner.waitFor();
  const { spokenPrompts } = await follower.simulator.getDeviceOutput();
  const warnings = spokenPrompts.filter(({ text }) => /roadworks/i.test(text));
  expect(warnings).toHaveLength(1);
  const warningDistanceM = getDistanceM(
    warnings[0].position,
    await reporter.simulator.getPosition(),
  );
  expect(Math.abs(warningDistanceM - INCIDENT_WARNING_DISTANCE_M)).toBeLessThan(60);

  await banner.getByRole('button', { name: 'Still there' }).click();
  await follower.getButton('Roadworks').click();
  await follower.getText('Confirmed by 1 driver').waitFor();
});

test('acceptance check 7: a second report within 60 s is rejected with a wait message', async () => {
  const phone = await app.openPhone();
  await signInOnPhone(phone, app.server, { email: 'repeat@example.com', nickname: 'repeat' });

  await reportIncident(phone, 'Hazard');
  await phone.page.getByRole('region', { name: 'Report incident' }).waitFor({ state: 'detached' });
  await reportIncident(phone, 'Accident');

  await phone.getText(/^Wait \d+\ss and try again$/).waitFor();
  const { incidents } = await app.server.client.fetchBody('GET', '/incidents', {
    query: { bbox: '1,47,2,48' },
  });
  expect(incidents.map(({ type }) => type)).toContain('hazard');
  expect(incidents.map(({ type }) => type)).not.toContain('accident');
});
