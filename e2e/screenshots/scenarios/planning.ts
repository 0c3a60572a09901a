import { SAMPLE_LOCATIONS } from '../../../dev/sample-map/index.ts';
import type { ScenarioSession } from '../scenario-session.ts';

async function openSearchResult(session: ScenarioSession, name: string): Promise<void> {
  await session.fillField(session.t('search.label'), name);
  await session.phone.getText(session.t('map.credit')).waitFor();
  await session.pressControl(name);
}

export async function runSearchScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const { simulator } = await session.openPhone({ position: SAMPLE_LOCATIONS.roundabout });
  await session.captureScreen('map', 'Station du Berry');
  await session.pressControl(t('map.searchPrompt'));
  await session.captureScreen('search-empty', t('search.emptyHistory'));
  await session.captureLoadingScreen('search-loading', '/places', () =>
    session.fillField(t('search.label'), 'gare'),
  );
  await session.captureScreen('search-results', t('map.credit'));
  await session.captureWithKeyboard('search-keyboard');
  await session.fillField(t('search.label'), 'wxkvbz');
  await session.captureScreen('search-no-results', t('search.noResults'));

  await openSearchResult(session, 'Résidence des Tilleuls');
  await session.captureScreen('place-entrances', t('place.nearestEntrance'));
  await session.pressControl(t('common.close'));
  await session.pressControl(t('map.searchPrompt'));
  await session.captureScreen('search-history', t('search.recent'));
  await session.pressControl(t('search.categories.pharmacy'));
  await session.captureScreen('category-results', 'Pharmacie de la Liberté');
  await session.pressControl('Pharmacie du Pont');
  await session.captureScreen('place', t('place.route'));
  await simulator.pressBack();
  await session.pressControl(t('common.close'));

  await simulator.setOnline(false);
  await session.captureScreen('map-offline', t('common.noConnection'));
  await session.pressControl(t('map.searchPrompt'));
  await session.fillField(t('search.label'), 'école');
  await session.captureScreen('search-offline', t('common.retry'));
}

export async function runPreviewScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const phone = await session.openPhone();
  await phone.dropPin(SAMPLE_LOCATIONS.eastVillage);
  await session.captureScreen('dropped-pin', t('place.route'));
  await session.captureLoadingScreen('loading', '/routes', () =>
    session.pressControl(t('place.route')),
  );
  await session.captureScreen('routes');
  await session.captureInLandscape('routes-landscape');
  await session.pressControl(t('routePreview.editTrip'));
  for (const name of ['Supermarché des Lilas', 'Halle aux Grains']) {
    await session.pressControl(t('routePreview.addStop'));
    await openSearchResult(session, name);
  }
  await session.captureScreen('trip-editor', t('routePreview.trip'));
  await session.pressControl(t('common.done'));
  await session.captureScreen('stops');
  await session.pressControl(t('common.back'));
  await session.pressControl(t('common.close'));
  await session.openRoutePreview({ lat: 52.52, lng: 13.405 });
  await session.captureScreen('outside-coverage', t('common.errors.OUTSIDE_COVERAGE'));
  await session.pressControl(t('common.back'));
  await session.pressControl(t('common.close'));
  await phone.dropPin(SAMPLE_LOCATIONS.pharmacy);
  await phone.simulator.setOnline(false);
  await session.pressControl(t('place.route'));
  await session.captureScreen('offline', t('common.retry'));
}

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
