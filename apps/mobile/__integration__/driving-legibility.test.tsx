import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { COLORS, TEXT_SIZES } from '@virage/theme';

import { addGuidanceNotice } from '../src/store/guidance-slice.ts';
import { startGuidance } from '../test/guidance-screen.ts';
import { PHARMACY, pressControl, renderTripApp } from '../test/trip-fixtures.ts';

const getMarkerZIndex = (label) =>
  screen.getAllByTestId('marker').find(({ props }) => props.accessibilityLabel === label).props
    .zIndex;

test('a closure ahead has the text size of a road warning', async () => {
  const app = await renderTripApp();
  await startGuidance(app);
  await act(async () => app.runtime.store.dispatch(addGuidanceNotice('closure_ahead')));
  const { fontSize } = TEXT_SIZES.paragraph;
  expect(screen.getByText(/^Road closed ahead/)).toHaveStyle({ fontSize });
});

test('the pin of a linked place is drawn above the pins of the trip', async () => {
  const app = await renderTripApp();
  await startGuidance(app);
  await act(async () => app.openLink('geo:0,0?q=48.11,-1.66(Depot)'));
  await screen.findByText('12 Rue de Paris, Rennes');
  expect(getMarkerZIndex('Depot')).toBeGreaterThan(getMarkerZIndex(PHARMACY.name));
});

test('the Resume chip has the accent colour, unlike the favorites beside it', async () => {
  const { storageEntries, ...firstApp } = await renderTripApp();
  await startGuidance(firstApp);
  screen.unmount();
  await renderTripApp({ storageEntries });
  await pressControl('Close');
  const accentStyle = { backgroundColor: COLORS.day.actionBackground };
  expect(screen.getByRole('button', { name: 'Resume' })).toHaveStyle(accentStyle);
  expect(screen.getByRole('button', { name: 'Set Home' })).not.toHaveStyle(accentStyle);
});
