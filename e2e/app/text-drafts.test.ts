import { expect, test } from 'vitest';

import { SAMPLE_LOCATIONS } from '../../dev/sample-map/index.ts';
import { setUpAppSuite } from '../support/app-suite.ts';

const app = setUpAppSuite();

test('a drag of the sheet or a tap on its backdrop asks before discarding a typed name', async () => {
  const phone = await app.openPhone();
  const { page } = phone;
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await phone.dropPin(SAMPLE_LOCATIONS.pharmacy);
  await phone.getButton('Save to favorites').click();
  await nameField.fill('Chez Cam');

  async function dragSheetDown() {
    const { x, y, width } = await page.getByRole('dialog').getByRole('region').boundingBox();
    await page.mouse.move(x + width / 2, y - 10);
    await page.mouse.down();
    await page.mouse.move(x + width / 2, page.viewportSize().height - 1, { steps: 10 });
    await page.mouse.up();
  }

  for (const closeSheet of [dragSheetDown, () => page.mouse.click(100, 20)]) {
    await nameField.click({ trial: true });
    await closeSheet();
    await phone.getButton('Keep editing').click();
    expect(await nameField.inputValue()).toBe('Chez Cam');
  }
});
