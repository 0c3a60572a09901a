import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { startGuidance } from '../test/guidance-screen.ts';
import { advanceTimers, PHARMACY, pressControl, renderTripApp } from '../test/trip-fixtures.ts';

test.each([
  'geo:0,0?q=48.12,-1.67(Chez%20Paul)',
  'virage://place?lat=48.12&lng=-1.67&name=Chez+Paul',
])('%s opens the Place card and starts nothing', async (url) => {
  const app = await renderTripApp();
  await pressControl('Menu');
  await act(async () => app.openLink(url));
  expect(await screen.findByRole('heading', { name: 'Chez Paul' })).toBeOnTheScreen();
  await screen.findByText('48.12000, -1.67000');
  expect(app.api.routing.findRoutes).not.toHaveBeenCalled();
});

test('a link with an address opens Search on it', async () => {
  const app = await renderTripApp();
  await act(async () => app.openLink('geo:0,0?q=12+rue+de+Paris'));
  expect(await screen.findByText(PHARMACY.name)).toBeOnTheScreen();
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('12 rue de Paris');
});

test('the link that launched the app is opened', async () => {
  const subscribeToIncomingLinks = (listener) => {
    void Promise.resolve('virage://search?q=gare').then(listener);
    return () => {};
  };
  await renderTripApp({ systemLinks: { subscribeToIncomingLinks } });
  expect(await screen.findByLabelText('Search')).toHaveDisplayValue('gare');
});

test('a malformed link gives a message', async () => {
  const app = await renderTripApp();
  await act(async () => app.openLink('geo:north,east'));
  expect(screen.getByText("This link doesn't lead to a place")).toBeOnTheScreen();
});

test('during a drive, a link changes the route only when the driver asks', async () => {
  const app = await renderTripApp();
  await startGuidance(app);
  const { findRoutes } = app.api.routing;
  findRoutes.mockClear();
  await act(async () => app.openLink('geo:48.12,-1.67'));
  await screen.findByText('48.12000, -1.67000');
  expect(findRoutes).not.toHaveBeenCalled();

  await pressControl('Add as a stop');
  await advanceTimers(100);
  expect(findRoutes.mock.lastCall[0].waypoints).toMatchObject([{ lat: 48.12, lng: -1.67 }]);
  expect(screen.queryByText('48.12000, -1.67000')).toBeNull();
});
