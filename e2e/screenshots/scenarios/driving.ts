import { movePoint, toCoordinate } from '@virage/geo';

import { getPlanPoint, SAMPLE_LOCATIONS } from '../../../dev/sample-map/town-plan.ts';
import { startDriveToPin } from '../../support/driving.ts';
import type { ScenarioSession } from '../scenario-session.ts';

export async function runGuidanceScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const { simulator } = await session.openPhone();
  // The route to the south side of the D 751 uses the junction with turn lanes.
  await session.openRoutePreview(getPlanPoint([270, 410]));
  await session.pressControl(t('routePreview.go'));
  await session.captureScreen('background-offer', t('guidance.backgroundOffer.title'));
  await session.pressControl(t('common.notNow'));
  await session.captureScreen('speed-sharing', t('guidance.speedSharing.title'));
  await session.pressControl(t('guidance.speedSharing.cancel'));

  await simulator.driveRoute({ speedKmh: 30, durationS: 3, shouldFreezeTime: true });
  await session.captureScreen('incident-warning');
  await session.captureInLandscape('incident-warning-landscape');
  await session.pressControl(t('guidance.menu.title'));
  await session.captureScreen('trip-options', t('search.categories.fuel'));
  await session.pressControl(t('search.categories.fuel'));
  await session.captureScreen('along-route', 'Station du Berry');
  await session.pressControl('Station du Berry');
  const toastText = t('guidance.alongRoute.stopAdded', { name: 'Station du Berry' });
  await session.captureScreen('stop-added', toastText);

  await simulator.driveRoute({ speedKmh: 46, remainingDistanceM: 400, shouldFreezeTime: true });
  await session.captureScreen('lanes');
  await session.captureInLandscape('lanes-landscape');
  await session.pressControl(t('guidance.overview'));
  await session.captureScreen('overview');
  await session.pressControl(t('guidance.recenter'));
  await session.pressControl(t('parking.open'));
  await session.captureScreen('parking', t('parking.tooTight'));
  await session.pressControl(t('common.close'));
  await session.pressControl(t('guidance.end'));
  await session.captureScreen('end-confirmation', t('guidance.endDialog.title'));
  await session.pressControl(t('guidance.endDialog.cancel'));
  await simulator.driveRoute({ speedKmh: 40 });
  await session.captureScreen('arrival', t('guidance.arrival.title'));
}

export async function runAlertsScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const phone = await session.openPhone({
    position: SAMPLE_LOCATIONS.cameraApproach,
    headingDeg: 90,
  });
  const { simulator } = phone;
  await startDriveToPin(phone, SAMPLE_LOCATIONS.pharmacy, t);
  const { polyline } = (await simulator.getActiveRoute())!;
  await simulator.driveRoute({ speedKmh: 70, distanceM: 400, shouldFreezeTime: true });
  await session.captureScreen('danger-zone', t('guidance.zones.concealed'));
  await simulator.driveRoute({ speedKmh: 70, distanceM: 300, shouldFreezeTime: true });

  await simulator.setGpsQuality('weak');
  await simulator.advanceSeconds(5);
  await session.captureScreen('weak-gps', t('guidance.status.weak_signal'));
  await simulator.setGpsQuality('good');
  await simulator.setOnline(false);
  await simulator.advanceSeconds(5);
  await session.captureScreen('offline', t('guidance.status.offline'));
  const position = await simulator.getPosition();
  const detour = [position, movePoint(position, 180, 150)].map(toCoordinate);
  await simulator.drivePolyline(detour, { speedKmh: 30, shouldFreezeTime: true });
  await session.captureScreen('off-route', t('guidance.status.offRoute'));
  await simulator.drivePolyline(detour.toReversed());

  await session.restartApp();
  await session.captureScreen('resume-offer', t('guidance.resumeOffer.title'));
  await session.pressControl(t('guidance.resumeOffer.cancel'));
  await simulator.drivePolyline(polyline, { durationS: 15, shouldFreezeTime: true });
  await session.captureScreen('free-drive', t('guidance.speed.unit.km'));
}
