import { buildingsResponseSchema, formatBoundingBox } from '@virage/contracts';
import {
  getBearingDeg,
  getBoundingBoxAround,
  getDistanceM,
  getTurnAngleDeg,
  toPoint,
} from '@virage/geo';
import { devices } from 'playwright-core';
import { afterEach, beforeAll, expect, test } from 'vitest';

import { getPlanPoint, SAMPLE_LOCATIONS } from '../../dev/sample-map/index.ts';
import { buildEntranceEditor, runServerCommand } from '../../dev/server-process.ts';
import { findAxeViolations } from '../screenshots/screen-checks.ts';
import { setUpAppSuite } from '../support/app-suite.ts';
import { startFirstDrive } from '../support/driving.ts';
import { EditorSite } from '../support/editor-site.ts';

const sites = [];

beforeAll(buildEntranceEditor);
afterEach(async () => {
  const consoleErrors = sites.flatMap((site) => site.consoleErrors);
  await Promise.all(sites.splice(0).map(({ page }) => page.close()));
  expect(consoleErrors).toEqual([]);
});

const app = setUpAppSuite();

async function createSite(options = {}) {
  const page = await app.browser.newPage({
    viewport: { width: 1100, height: 700 },
    locale: 'en-GB',
    reducedMotion: 'reduce',
    ...options,
  });
  sites.push(new EditorSite(page, app.server));
  return sites.at(-1);
}

async function openBuilding(point, options) {
  const site = await createSite(options);
  await site.openView(point, 17.3);
  await site.clickMap(point);
  await site.getButton('Sign in to edit').waitFor();
  return site;
}

async function fetchEntrances(point) {
  const query = { bbox: formatBoundingBox(getBoundingBoxAround(point, 1)) };
  const body = await app.server.client.fetchBody('GET', '/buildings', { query });
  return buildingsResponseSchema.parse(body).buildings[0].entrances;
}

test('an entrance marked on the far side of a building becomes the arrival of the app', async () => {
  const { marketHall } = SAMPLE_LOCATIONS;
  const eastDoor = getPlanPoint([588, 150]);
  const site = await openBuilding(marketHall);
  await site.signIn('marker@example.com');
  await site.getButton('Remove entrance 1').click();
  await site.waitForStatus('Entrance removed');
  await site.getButton('Add entrance').click();
  await site.clickMap(getPlanPoint([592, 150]));
  await site.waitForStatus('Entrance added');

  const phone = await app.openPhone({ position: SAMPLE_LOCATIONS.eastBridge });
  await phone.getButton('Where to?').click();
  await phone.page.getByRole('textbox', { name: 'Search' }).fill('Halle aux Grains');
  await phone.getButton(/^Halle aux Grains, .*m$/).click();
  await phone.getButton('Route').click();
  await startFirstDrive(phone);
  const route = await phone.simulator.getActiveRoute();
  await phone.simulator.driveRoute({ speedKmh: 30 });

  const [beforeEnd, end] = route.polyline.slice(-2).map(toPoint);
  expect(getDistanceM(route.entrance, eastDoor)).toBeLessThan(2);
  expect(getDistanceM(end, eastDoor)).toBeLessThan(20);
  expect(
    getTurnAngleDeg(getBearingDeg(beforeEnd, end), getBearingDeg(end, eastDoor)),
  ).toBeGreaterThan(0);
  await expect
    .poll(async () => (await phone.getSpokenTexts()).at(-1))
    .toMatch(/on (the|your) right/);
  expect((await phone.simulator.getSessionStates()).at(-1)).toBe('arrived');
});

test('anyone can search and look, and the URL restores the view', async () => {
  const site = await createSite();
  await site.page.goto(`${app.server.url}/editor`);
  const searchField = site.page.getByRole('combobox', { name: 'Address or place' });
  await searchField.fill('zzzzzz');
  await site.waitForStatus('Nothing found');
  await searchField.fill('halle aux grains');
  await site.page.getByRole('option', { name: /Halle aux Grains/ }).waitFor();

  // Enter before the response must not pick the earlier query's result.
  await site.page.route(
    '**/places?*',
    (route) => searchField.press('Enter').then(() => route.continue()),
    { times: 1 },
  );
  await searchField.fill('residence tilleuls');
  const result = site.page.getByRole('option', { name: /Résidence des Tilleuls/ });
  await result.waitFor();
  expect(await findAxeViolations(site.page)).toEqual([]);
  await result.click();
  await site.page.waitForURL(/\?building=\w+#map=17.5\//);

  const visitor = await createSite({ locale: 'ru-RU' });
  await visitor.page.goto(site.page.url());
  const rows = visitor.page.getByRole('list', { name: 'Входы' }).getByRole('listitem');
  await expect.poll(() => rows.allTextContents()).toEqual(['Подъезд 1', 'Подъезд 2', 'Подъезд 3']);
  expect(await visitor.page.getByRole('textbox').count()).toBe(0);

  await visitor.page.getByRole('combobox', { name: 'Язык' }).selectOption('Türkçe');
  await visitor.page.reload();
  await visitor.page.getByRole('heading', { name: 'Bina girişleri' }).waitFor();
});

test('an entrance is labelled, moved along the outline and removed, and each edit is undone', async () => {
  const { residence } = SAMPLE_LOCATIONS;
  const originalEntrances = await fetchEntrances(residence);
  const fetchEditedEntrance = async () =>
    (await fetchEntrances(residence)).find(({ id }) => id === originalEntrances[2].id);
  const site = await openBuilding(residence, { colorScheme: 'dark' });
  await site.signIn('editor@example.com');
  expect(await findAxeViolations(site.page)).toEqual([]);

  const marker = site.getButton(/^Move entrance 3/);
  await marker.hover();
  await site.page.mouse.down();
  await site.page.mouse.move(...(await site.getPixelPosition(getPlanPoint([240, 395]))), {
    steps: 3,
  });
  await site.page.mouse.up();
  await site.waitForStatus('Entrance moved');
  const draggedEntrance = await fetchEditedEntrance();
  expect(getDistanceM(draggedEntrance, originalEntrances[2])).toBeGreaterThan(5);

  for (let count = 0; count < 2; count++) await marker.press('ArrowLeft');
  await expect
    .poll(async () => getDistanceM(await fetchEditedEntrance(), draggedEntrance))
    .toBeCloseTo(1, 0);

  await site.submitField('Label of entrance 3', 'example.com');
  await site.page.getByRole('alert').getByText("Links aren't allowed").waitFor();
  const label = '3 <img src=x> "b"';
  await site.submitField('Label of entrance 3', label);
  await site.waitForStatus('Label saved');
  expect(await marker.textContent()).toBe(label);

  // The second click of a double click removes nothing.
  await site.getButton('Remove entrance 1').dispatchEvent('click', { detail: 2 });
  await site.getButton('Remove entrance 3').click();
  await site.waitForStatus('Entrance removed');
  expect(await fetchEntrances(residence)).toEqual(originalEntrances.slice(0, 2));

  await site.getButton('Undo').click();
  await site.waitForStatus('Change undone');
  expect(await fetchEditedEntrance()).toMatchObject({ label });
  await expect
    .poll(async () => {
      await site.page.keyboard.press('Control+z');
      return site.getButton('Undo').count();
    })
    .toBe(0);
  expect(await fetchEntrances(residence)).toEqual(originalEntrances);
});

test('a distant click, a lost connection and a ban are explained', async () => {
  const { townHall } = SAMPLE_LOCATIONS;
  const originalCount = (await fetchEntrances(townHall)).length;
  const site = await openBuilding(townHall);
  await site.signIn('refused@example.com');

  await site.getButton('Add entrance').click();
  await site.clickMap(getPlanPoint([-100, 340]));
  await site.waitForStatus("Place the entrance on the building's outline");

  // MapLibre logs an error for each tile that is still loading.
  await site.page.locator('[aria-busy="true"]').waitFor({ state: 'detached' });
  await site.page.context().setOffline(true);
  await site.clickMap(townHall);
  await site.waitForStatus('No connection');
  expect(await fetchEntrances(townHall)).toHaveLength(originalCount);
  await site.page.context().setOffline(false);
  const editResponse = site.page.waitForResponse('**/entrances');
  await site.getButton('Retry').click();
  await site.waitForStatus('Entrance added');

  const { token } = await app.server.signIn('moderator@example.com');
  await runServerCommand(
    'set-user-role',
    ['moderator@example.com', 'moderator'],
    app.server.environment.variables,
  );
  const { edit } = await (await editResponse).json();
  await app.server.client.fetchBody('POST', '/moderation/actions', {
    token,
    body: { type: 'ban', userId: edit.authorId, durationS: 3600 },
  });
  await site.getButton('Remove entrance 1').click();
  await site.waitForStatus("You can't edit entrances until");
  await site.getButton('Add entrance').waitFor({ state: 'detached' });
  expect(await fetchEntrances(townHall)).toHaveLength(originalCount + 1);
});

test('sign-in refuses a malformed address and a wrong code', async () => {
  const site = await openBuilding(SAMPLE_LOCATIONS.townHall);
  await site.getButton('Sign in to edit').click();
  await site.submitField('Email', 'visitor');
  await site.page.getByText('Enter an address like').waitFor();
  await site.submitField('Email', ' Visitor@Example.com ');
  await site.waitForStatus('We sent');
  const code = app.server.environment.mailServer.getSignInCode('visitor@example.com');
  await site.submitField('Code', code === '000000' ? '000001' : '000000');
  await site.page.getByText('That code is wrong').waitFor();
  expect(await findAxeViolations(site.page)).toEqual([]);
});

test.each(['Pixel 7', 'iPad Pro 11'])(
  '%s is told to use a desktop computer, and cannot edit',
  async (deviceName) => {
    const site = await createSite(devices[deviceName]);
    await site.page.goto(`${app.server.url}/editor/`);
    await site.page.getByRole('heading', { name: 'Use a desktop computer' }).waitFor();
    expect(await site.page.locator('canvas, button, input').count()).toBe(0);
    expect(await findAxeViolations(site.page)).toEqual([]);
  },
);
