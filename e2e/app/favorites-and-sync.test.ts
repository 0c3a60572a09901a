import { expect, test } from 'vitest';

import { openMenuItem, openTab, signInOnPhone } from '../support/account-steps.ts';
import { setUpAppSuite } from '../support/app-suite.ts';

const app = setUpAppSuite();

async function savePlace(phone, placeName, saveAction) {
  await openTab(phone, 'Map');
  await phone.getButton('Where to?').click();
  await phone.page.getByPlaceholder('Place or address').fill(placeName);
  await phone.getButton(new RegExp(`^${placeName}, .*m$`)).click();
  await phone.getButton('Save to favorites').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: saveAction }).click();
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.getButton('Close').click();
}

test('acceptance check 1: a fresh install shows empty Favorites and History', async () => {
  const phone = await app.openPhone();
  await openMenuItem(phone, 'Favorites');
  await phone.getText('Save the places you drive to often').waitFor();
  expect(await phone.getButton('Add a place').isVisible()).toBe(true);
  await phone.getButton('Back').click();

  await openMenuItem(phone, 'History');
  await phone.getText('Places you search for will appear here').waitFor();
  await phone.page.getByRole('tab', { name: 'Routes' }).click();
  await phone.getText('Routes you drive will appear here').waitFor();
  expect(await phone.getButton('Search for a place').isVisible()).toBe(true);
});

test('acceptance check 11: a new Home replaces the old one', async () => {
  const phone = await app.openPhone();
  await savePlace(phone, 'Résidence des Tilleuls', /^Save as Home$/);
  await savePlace(phone, 'Halle aux Grains', /^Save as Home, Replaces Résidence des Tilleuls/);
  await phone.restartApp();
  await openMenuItem(phone, 'Favorites');
  await phone.getButton(/^Home, Halle aux Grains/).waitFor();
  expect(await phone.getButton(/^Home/).count()).toBe(1);
  expect(await phone.getButton(/Résidence des Tilleuls/).count()).toBe(0);
});

test('two devices sign in with emailed codes, and converge', async () => {
  const email = 'two-devices@example.com';
  const first = await app.openPhone();
  await savePlace(first, 'Résidence des Tilleuls', /^Save as Home/);
  await signInOnPhone(first, app.server, { email, nickname: 'Водитель' });
  const second = await app.openPhone();
  await savePlace(second, 'Piscine de Belrive', /^Save$/);
  await signInOnPhone(second, app.server, { email });
  for (const phone of [first, second])
    await openMenuItem(phone, 'Favorites, Home, Piscine de Belrive');

  await second.simulator.setOnline(false);
  await second.getButton('Edit Piscine de Belrive').click();
  await second.getButton('Rename').click();
  await second.page.getByRole('textbox', { name: 'Name' }).fill('Pool');
  await second.getButton('Save').click();
  await first.getButton('Edit Home').click();
  await first.getButton('Delete').click();
  await first.getText('Delete Home?').waitFor();
  await first.getButton('Delete').click();
  await second.simulator.setOnline(true);

  for (const phone of [first, second]) {
    await phone.getButton('Edit Pool').waitFor();
    await phone.getButton('Set Home').waitFor();
    await phone.getButton('Back').click();
    await openMenuItem(phone, 'History');
    await expect
      .poll(() => phone.getButton(/^(Piscine|Résidence)/).allTextContents())
      .toEqual([
        expect.stringContaining('Piscine de Belrive'),
        expect.stringContaining('Résidence des Tilleuls'),
      ]);
  }
});
