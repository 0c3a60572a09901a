import { SAMPLE_LOCATIONS } from '../../../../dev/sample-map/index.ts';
import type { ScenarioSession } from '../../scenario-session.ts';

export async function runLocationScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const { simulator } = await session.openPhone({ permission: 'undetermined' });
  await session.captureScreen('undetermined', t('map.location.undetermined'));
  for (const [status, access] of [
    ['approximate', { foregroundPermission: 'granted', isPrecise: false }],
    ['services_off', { areServicesEnabled: false }],
    ['denied', { foregroundPermission: 'denied', areServicesEnabled: true }],
  ] as const) {
    await simulator.setInForeground(false);
    await simulator.setLocationAccess(access);
    await simulator.setInForeground(true);
    await simulator.advanceSeconds(1);
    await session.captureScreen(status, t(`map.location.${status}`));
  }
  await session.openRoutePreview(SAMPLE_LOCATIONS.pharmacy);
  await session.captureScreen('denied-preview', t('routePreview.chooseOrigin'));
}
