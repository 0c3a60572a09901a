import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { getBoundingBoxAround } from '@virage/geo';

import { startGuidance } from '../test/guidance-screen.ts';
import {
  advanceTimers,
  CAR_POSITION,
  createSearchResult,
  PHARMACY,
  pressControl,
  renderTripApp,
} from '../test/trip-fixtures.ts';

const PLACES = [createSearchResult('Hoche', 300), createSearchResult('Lices', 310), PHARMACY];

async function reportViewport({ center, zoom }) {
  const bounds = getBoundingBoxAround(center, 100);
  fireEvent(screen.getByTestId('map'), 'viewportChange', { center, zoom, bounds });
  await advanceTimers(600);
}

const listPinLabels = () =>
  screen
    .getAllByTestId('marker')
    .filter(({ props }) => props.role === 'button')
    .map(({ props }) => props.accessibilityLabel);

test('neighbouring results share a pin, and a tap on it zooms in until each has its own', async () => {
  const { cameras } = await renderTripApp({ places: PLACES });
  await pressControl('Where to?');
  await pressControl('Pharmacy');
  await screen.findByText(PHARMACY.name);
  await reportViewport({ center: CAR_POSITION, zoom: 14 });
  expect(listPinLabels()).toEqual(['Zoom in on 2 places', PHARMACY.name]);

  await pressControl('Zoom in on 2 places');
  await reportViewport(cameras.at(-1));
  expect(listPinLabels()).toEqual(['Hoche', 'Lices', PHARMACY.name]);

  fireEvent.press(screen.getByLabelText('Lices'));
  expect(await screen.findByRole('heading', { name: 'Lices' })).toBeOnTheScreen();
  expect(listPinLabels()).toEqual(['Hoche', PHARMACY.name]);
});

test('along the route, only the first of neighbouring results has a pin, and all have a row', async () => {
  const app = await renderTripApp();
  app.api.search.searchAlongRoute = async () => PLACES.map((place) => ({ ...place, detourS: 0 }));
  await startGuidance(app);
  await pressControl(/^Trip options/);
  await pressControl('Pharmacy');
  await reportViewport({ center: CAR_POSITION, zoom: 14 });

  expect(listPinLabels()).toEqual(['Hoche', PHARMACY.name]);
  expect(screen.getByText('Lices')).toBeOnTheScreen();
});
