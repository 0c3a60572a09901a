import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { startGuidance } from '../test/guidance-screen.ts';
import { advanceTimers, pressControl, renderTripApp } from '../test/trip-fixtures.ts';

test.each([
  ['the incident types', 'Report incident', false],
  ['the consent to share speeds', 'Turn on', true],
])('%s cannot be pressed by a double tap on "%s"', async (_name, buttonName, isFirstDrive) => {
  await startGuidance(await renderTripApp(), { isFirstDrive });
  await advanceTimers(400);
  await pressControl(buttonName);
  await advanceTimers(300);
  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  await advanceTimers(100);
  expect(screen.queryByTestId('double-tap-guard')).toBeNull();
});
