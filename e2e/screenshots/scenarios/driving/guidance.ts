import { getPlanPoint } from '../../../../dev/sample-map/town-plan.ts';
import type { ScenarioSession } from '../../scenario-session.ts';

export async function runGuidanceScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const { simulator } = await session.openPhone({ position: getPlanPoint([0, -500]) });
  // The route to the south side of the D 751 uses the junction with turn lanes.
  await session.openRoutePreview(getPlanPoint([270, 410]));
  await session.pressControl(t('routePreview.go'));
  await session.captureScreen('background-offer', t('guidance.backgroundOffer.title'));
  await session.pressControl(t('common.notNow'));
  await session.captureScreen('speed-sharing', t('guidance.speedSharing.title'));
  await session.pressControl(t('guidance.speedSharing.cancel'));

  await simulator.driveRoute({ speedKmh: 30, durationS: 3, shouldFreezeTime: true });
  await session.captureScreen('roundabout');
  await simulator.driveRoute({ speedKmh: 46, remainingDistanceM: 400, shouldFreezeTime: true });
  await session.captureScreen('lanes');
  await session.captureInLandscape('lanes-landscape');
  await session.pressControl(t('guidance.overview'));
  await session.captureScreen('overview');
  await session.captureInLandscape('overview-landscape');
  await session.pressControl(t('guidance.recenter'));
  await simulator.panMap(await simulator.getPosition());
  await session.captureScreen('panned', t('guidance.recenter'));
  await session.pressControl(t('guidance.recenter'));
  await session.pressControl(t('guidance.end'));
  await session.captureScreen('end-confirmation', t('guidance.endDialog.title'));
  await session.pressControl(t('guidance.endDialog.cancel'));
  await simulator.driveRoute({ speedKmh: 40 });
  await session.captureScreen('arrival', t('guidance.arrival.title'));
  await session.captureInLandscape('arrival-landscape');
}
