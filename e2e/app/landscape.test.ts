import { SPACING } from '@virage/theme';
import { expect, test } from 'vitest';

import { SAMPLE_LOCATIONS } from '../../dev/sample-map/index.ts';
import { setUpAppSuite } from '../support/app-suite.ts';
import { startDriveToPin } from '../support/driving.ts';

const app = setUpAppSuite();

/** Runs in the page. A text's element can be wider than its glyphs. */
function getTextRightEdge(element) {
  const range = new Range();
  range.selectNodeContents(element);
  return range.getBoundingClientRect().right;
}

test('in landscape the remaining distance stays clear of End', async () => {
  const phone = await app.openPhone({ viewport: { width: 780, height: 390 } });
  await startDriveToPin(phone, SAMPLE_LOCATIONS.pharmacy);
  await phone.simulator.advanceSeconds(1);

  const distance = phone.getButton(/^Trip options/).getByText(/^\d\.\d$/);
  const distanceRightEdge = await distance.evaluate(getTextRightEdge);
  const endButtonBox = await phone.getButton('End').boundingBox();
  expect(endButtonBox.x - distanceRightEdge).toBeGreaterThanOrEqual(SPACING.md);
});
