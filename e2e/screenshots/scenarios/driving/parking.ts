import { getPlanPoint, SAMPLE_LOCATIONS } from '../../../../dev/sample-map/town-plan.ts';
import { startDriveToPin } from '../../../support/driving.ts';
import type { ScenarioSession } from '../../scenario-session.ts';

export async function runParkingScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const phone = await session.openPhone({ position: getPlanPoint([0, -120]) });
  const { page, simulator } = phone;
  const openParking = () => session.pressControl(t('parking.open'));
  await startDriveToPin(phone, SAMPLE_LOCATIONS.residence, t);
  await simulator.driveRoute({ speedKmh: 30, remainingDistanceM: 180, shouldFreezeTime: true });
  await session.captureScreen('approach');
  await session.captureErrorScreen('parking-error', '/parking-spots', openParking);
  await session.captureLoadingScreen('parking-loading', '/parking-spots', () =>
    session.pressControl(t('common.retry')),
  );
  await session.captureScreen('parking', t('parking.kinds.street'));
  await session.captureInLandscape('parking-landscape');

  await page.route('**/routes/parking-loop', (route) =>
    route.fulfill({ status: 404, json: { code: 'ROUTE_NOT_FOUND', message: '' } }),
  );
  await session.pressControl(t('parking.tooTight'));
  await session.captureScreen('no-loop', t('parking.driveToNextSpot'));
  await page.unrouteAll();
  await session.pressControl(t('common.close'));
  await openParking();
  await session.pressControl(t('parking.tooTight'));
  await session.captureScreen('loop', t('parking.loopStarted'));

  await openParking();
  await phone
    .getButton(new RegExp(t('parking.paid')))
    .last()
    .click();
  await page.getByRole('region', { name: t('parking.title') }).waitFor({ state: 'detached' });
  await simulator.driveRoute({ speedKmh: 30 });
  await session.captureScreen('on-foot', t('common.done'));

  // The app caches parking spots by destination, so the empty response needs another trip.
  await session.pressControl(t('common.done'));
  await session.openRoutePreview(SAMPLE_LOCATIONS.townHall);
  await session.pressControl(t('routePreview.go'));
  await page.route('**/parking-spots?*', (route) => route.fulfill({ json: { parkingSpots: [] } }));
  await openParking();
  await session.captureScreen('parking-empty', t('parking.empty'));
}
