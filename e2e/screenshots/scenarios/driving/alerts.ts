import { type Route, ROUTE_REFRESH_INTERVAL_S, type RouteRefreshResponse } from '@virage/contracts';
import { movePoint, toCoordinate } from '@virage/geo';

import { SAMPLE_LOCATIONS } from '../../../../dev/sample-map/town-plan.ts';
import { startDriveToPin } from '../../../support/driving.ts';
import type { ScenarioSession } from '../../scenario-session.ts';
import { runWithChangedResponse } from '../planning/steps.ts';

/** Extends `route` by 1,200 km and 13 hours, for the widest figures of the trip bar. */
function extendRoute(route: Route): Route {
  const { polyline, destination, edges } = route;
  return {
    ...route,
    polyline: [...polyline, toCoordinate(movePoint(destination, 90, 1_200_000))],
    edges: { ...edges, durationsS: edges.durationsS.with(-1, 13 * 3600) },
  };
}

/** The refresh interval passes offline, so the clock stops within 2 s of the changed response. */
async function refreshRoute(
  session: ScenarioSession,
  changeBody: (body: RouteRefreshResponse) => RouteRefreshResponse,
): Promise<void> {
  const { simulator } = session.phone;
  await simulator.setOnline(false);
  await simulator.driveRoute({
    speedKmh: 0,
    durationS: ROUTE_REFRESH_INTERVAL_S,
    shouldFreezeTime: true,
  });
  await runWithChangedResponse(session, '/routes/refresh', changeBody, async () => {
    await simulator.setOnline(true);
    await simulator.driveRoute({ speedKmh: 0, durationS: 2, shouldFreezeTime: true });
  });
}

async function captureRouteRefreshes(session: ScenarioSession): Promise<void> {
  const { t, phone } = session;
  await refreshRoute(session, ({ current }) => ({
    current: { ...current!, hasClosureAhead: true },
  }));
  await session.captureScreen('closure-ahead', t('guidance.status.closure_ahead'));
  await session.captureInLandscape('closure-ahead-landscape');
  const route = extendRoute((await phone.simulator.getActiveRoute())!);
  await refreshRoute(session, () => ({ replacement: { route, reason: 'faster', savingS: 600 } }));
  await session.captureScreen('faster-route-on-long-trip', t('guidance.status.faster_route'));
  await session.captureInLandscape('long-trip-landscape');
}

async function captureTunnelDrive(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const phone = await session.openPhone({ position: SAMPLE_LOCATIONS.tunnelApproach });
  const { simulator } = phone;
  await simulator.setVoiceInstalled(false);
  await startDriveToPin(phone, SAMPLE_LOCATIONS.eastVillage, t);
  await session.captureScreen('voice-missing', t('guidance.status.voice_missing'));
  await captureRouteRefreshes(session);
  await simulator.driveRoute({ distanceM: 200, shouldFreezeTime: true });
  await simulator.setGpsQuality('none');
  await simulator.driveRoute({ distanceM: 150, shouldFreezeTime: true });
  await session.captureScreen('tunnel', t('guidance.status.estimated_position'));
}

export async function runAlertsScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const phone = await session.openPhone({
    position: SAMPLE_LOCATIONS.cameraApproach,
    headingDeg: 90,
  });
  const { page, simulator } = phone;
  await startDriveToPin(phone, SAMPLE_LOCATIONS.pharmacy, t);
  const { polyline } = (await simulator.getActiveRoute())!;
  await simulator.driveRoute({ speedKmh: 110, distanceM: 300, shouldFreezeTime: true });
  await simulator.setInForeground(false);
  await simulator.setInForeground(true);
  await simulator.driveRoute({ speedKmh: 110, distanceM: 120, shouldFreezeTime: true });
  await session.captureScreen('danger-zone', t('guidance.status.background_paused'));
  await session.captureInLandscape('danger-zone-landscape');
  await simulator.driveRoute({ speedKmh: 70, distanceM: 320, shouldFreezeTime: true });

  await simulator.setGpsQuality('weak');
  await simulator.advanceSeconds(5);
  await session.captureScreen('weak-gps', t('guidance.status.weak_signal'));
  await simulator.setGpsQuality('good');
  await simulator.advanceSeconds(5);
  const position = await simulator.getPosition();
  const detour = [position, movePoint(position, 180, 150)].map(toCoordinate);
  // The simulated clock stops while the reroute request is pending, which lasts until the capture ends.
  const reroutingCapture = session.captureScreen('rerouting', t('guidance.status.rerouting'));
  await page.route('**/routes', async (route) => {
    await Promise.allSettled([reroutingCapture]);
    await route.fulfill({ status: 503 });
  });
  await Promise.all([
    reroutingCapture,
    simulator.drivePolyline(detour, { speedKmh: 30, shouldFreezeTime: true }),
  ]);
  await session.captureScreen('reroute-failed', t('guidance.status.reroute_failed'));
  await simulator.setOnline(false);
  await simulator.drivePolyline(detour.toReversed());
  await simulator.drivePolyline(polyline, { durationS: 5, shouldFreezeTime: true });
  await session.captureScreen('offline', t('guidance.status.offline'));

  await simulator.setPosition(SAMPLE_LOCATIONS.cameraApproach);
  await session.restartApp();
  await session.captureScreen('resume-offer', t('guidance.resumeOffer.title'));
  await session.pressControl(t('common.close'));
  await session.captureScreen('resume-chip', t('guidance.resumeOffer.confirm'));
  await session.pressControl(t('guidance.resumeOffer.confirm'));
  await session.pressControl(t('guidance.resumeOffer.cancel'));
  await simulator.drivePolyline(polyline, { distanceM: 420, shouldFreezeTime: true });
  await session.captureScreen('free-drive', t('guidance.zones.concealed'));
  await session.captureInLandscape('free-drive-landscape');
  await session.pressControl(t('incidents.report.title'));
  await session.captureScreen('report-signed-out', t('incidents.report.signInPrompt'));
  await captureTunnelDrive(session);
}
