import { MAX_WAYPOINT_COUNT } from '@virage/contracts';

import { SAMPLE_LOCATIONS } from '../../../../dev/sample-map/town-plan.ts';
import { startDriveToPin } from '../../../support/driving.ts';
import type { ScenarioSession } from '../../scenario-session.ts';

const SEARCH_PATH = '/places/along-route';
const STATION_NAME = 'Station du Berry';

/** Starts with one stop in the trip, and with the sheet of a linked place open. */
async function captureStopLimit(session: ScenarioSession): Promise<void> {
  const { t, phone } = session;
  const { townHall, residence, marketHall, carPark } = SAMPLE_LOCATIONS;
  const limitMessage = t('guidance.menu.stopLimit', { maxCount: MAX_WAYPOINT_COUNT });
  const places = { Mairie: townHall, Tilleuls: residence, Halle: marketHall, Garage: carPark };
  for (const [name, { lat, lng }] of Object.entries(places)) {
    await session.pressControl(t('place.addStop'));
    await phone.getButton(t('place.replaceDestination')).waitFor({ state: 'detached' });
    await phone.simulator.openLink(`geo:0,0?q=${lat},${lng}(${name})`);
  }
  await session.captureScreen('link-stop-limit', limitMessage);
  await session.pressControl(t('common.close'));
  await session.pressControl(t('guidance.menu.title'));
  await session.captureWithScrolling('stop-limit', limitMessage);
}

export async function runTripOptionsScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const phone = await session.openPhone();
  const { page, simulator } = phone;
  const searchFuel = () => session.pressControl(t('search.categories.fuel'));
  await startDriveToPin(phone, SAMPLE_LOCATIONS.pharmacy, t);
  await simulator.driveRoute({ speedKmh: 30, durationS: 3, shouldFreezeTime: true });
  await session.pressControl(t('guidance.menu.title'));
  await session.captureScreen('trip-options', t('search.categories.fuel'));
  await session.captureInLandscape('trip-options-landscape');
  await session.pressControl(t('guidance.menu.voiceModes.off'), 'radio');
  await session.captureScreen('voice-modes');

  await page.route(`**${SEARCH_PATH}`, (route) => route.fulfill({ json: { places: [] } }));
  await searchFuel();
  await session.captureScreen('along-route-empty', t('guidance.alongRoute.empty'));
  await session.pressControl(t('guidance.alongRoute.chooseCategory'));
  await session.captureErrorScreen('along-route-error', SEARCH_PATH, searchFuel);
  await session.captureLoadingScreen('along-route-loading', SEARCH_PATH, () =>
    session.pressControl(t('common.retry')),
  );
  await session.captureScreen('along-route', STATION_NAME);
  await session.pressControl(STATION_NAME);
  await session.captureScreen(
    'stop-added',
    t('guidance.alongRoute.stopAdded', { name: STATION_NAME }),
  );
  await simulator.advanceSeconds(6);
  await session.pressControl(t('guidance.menu.title'));
  await session.captureScreen('stops', t('guidance.menu.nextStop'));
  await simulator.setOnline(false);
  await session.captureScreen('stops-offline', t('guidance.menu.skipOffline'));
  await simulator.setOnline(true);
  await session.pressControl(t('guidance.menu.addStop'));
  await session.captureWithKeyboard('add-stop');

  const { lat, lng } = SAMPLE_LOCATIONS.school;
  await simulator.openLink(`geo:0,0?q=${lat},${lng}(Chez%20Camille)`);
  await session.captureScreen('link', t('place.addStop'));
  await session.captureErrorScreen('link-error', '/routes', () =>
    session.pressControl(t('place.addStop')),
  );
  await captureStopLimit(session);
}
