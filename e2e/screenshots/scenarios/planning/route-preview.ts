import type { RoutesResponse } from '@virage/contracts';

import { SAMPLE_LOCATIONS } from '../../../../dev/sample-map/index.ts';
import type { ScenarioSession } from '../../scenario-session.ts';
import { openSearchResult, runWithChangedResponse } from './steps.ts';

/** Gives the town's routes the figures of a trip from Russia to Kazakhstan. */
function toCrossBorderRoutes({ routes }: RoutesResponse): RoutesResponse {
  return {
    routes: routes.map((route, index) => ({
      ...route,
      distanceM: route.distanceM * 900,
      durationS: route.durationS * 450,
      hasToll: true,
      hasUnpaved: index === 1,
      hasLiveTraffic: false,
      borderCrossings: [{ offsetM: 1200, fromCountry: 'RU', toCountry: 'KZ' }],
    })),
  };
}

export async function runPreviewScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const phone = await session.openPhone();
  async function closePreview() {
    await session.pressControl(t('common.back'));
    await session.pressControl(t('common.close'));
  }

  await session.captureErrorScreen('error', '/routes', () =>
    session.openRoutePreview(SAMPLE_LOCATIONS.eastVillage),
  );
  await session.captureLoadingScreen('loading', '/routes', () =>
    session.pressControl(t('common.retry')),
  );
  await session.captureScreen('routes', t('routePreview.traffic.jam'));
  await session.captureInLandscape('routes-landscape');
  await runWithChangedResponse(session, '/routes', toCrossBorderRoutes, async () => {
    await session.pressControl(t('routePreview.avoidTolls'), 'checkbox');
    await session.captureScreen('border', t('routePreview.tollUnavoidable'));
  });

  await session.pressControl(t('routePreview.editTrip'));
  for (const name of ['Supermarché des Lilas', 'Halle aux Grains']) {
    await session.pressControl(t('routePreview.addStop'));
    await openSearchResult(session, name);
  }
  await session.captureScreen('trip-editor', t('routePreview.trip'));
  await session.pressControl(t('map.myLocation'));
  await session.captureScreen('origin-search', t('search.purposes.origin'));
  await openSearchResult(session, 'Station du Berry');
  await session.pressControl(t('common.done'));
  await session.captureScreen('origin-and-stops', t('routePreview.startFromMyLocation'));
  await closePreview();

  await session.openRoutePreview({ lat: 52.52, lng: 13.405 });
  await session.captureScreen('outside-coverage', t('common.errors.OUTSIDE_COVERAGE'));
  await closePreview();
  await phone.dropPin(SAMPLE_LOCATIONS.pharmacy);
  await phone.simulator.setOnline(false);
  await session.pressControl(t('place.route'));
  await session.captureScreen('offline', t('common.retry'));
}
