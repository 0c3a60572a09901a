import { getDistanceM, toPoint } from '@virage/geo';
import { COLORS } from '@virage/theme';
import { expect, test } from 'vitest';

import { SAMPLE_LOCATIONS } from '../../dev/sample-map/index.ts';
import { setUpAppSuite } from '../support/app-suite.ts';
import { addJamAndIncident } from '../support/road-conditions.ts';

const app = setUpAppSuite();

const ROUTE_CARD_LABEL = /^\d+ min, \d\d:\d\d · [\d.]+\sk?m, /;

const getLabels = (locator) =>
  locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
const getRouteCards = (phone) => phone.page.getByRole('radio', { name: ROUTE_CARD_LABEL });
const getDrawnColors = async (phone) =>
  (await phone.simulator.getDrawnPolylines()).map(({ color }) => color);

async function openPreview(destination, phoneOptions) {
  const phone = await app.openPhone(phoneOptions);
  await phone.dropPin(destination);
  await phone.getButton('Route').click();
  return phone;
}

async function pickSearchResult(phone, query, name = query) {
  await phone.page.getByRole('textbox', { name: 'Search' }).fill(query);
  await phone
    .getButton(new RegExp(`^${name}, .*m$`))
    .first()
    .click();
}

test('acceptance check 2: pharmacies are listed by distance, with pins on the map', async () => {
  const phone = await app.openPhone();
  await phone.getButton('Where to?').click();
  await phone.getButton('Pharmacy').click();

  const rows = phone.getButton(/^Pharmacie .*m$/);
  const expectedNames = ['Pharmacie de la Gare', 'Pharmacie du Pont', 'Pharmacie de la Liberté'];
  await rows.first().waitFor();
  const labels = await getLabels(rows);
  expect(labels.map((label) => label.split(',')[0])).toEqual(expectedNames);
  const distancesM = labels.map(
    (label) => parseFloat(label.split(', ').at(-1)) * (label.endsWith('km') ? 1000 : 1),
  );
  expect(distancesM).toEqual(distancesM.toSorted((first, second) => first - second));
  for (const name of expectedNames) await phone.getButton(name).click({ trial: true });

  await phone.getButton('Pharmacie de la Gare').click();
  await phone.getText('Open 24 hours').waitFor();
});

test('acceptance check 3: one to three routes, each with ETA, distance and traffic colours', async () => {
  const phone = await openPreview(SAMPLE_LOCATIONS.pharmacy);
  const cards = getRouteCards(phone);
  await cards.first().waitFor();

  const routeCount = await phone.page.getByRole('radio').count();
  expect(routeCount).toBeLessThanOrEqual(3);
  expect(await cards.getByTestId('traffic-bar').count()).toBe(routeCount);
  const colors = await getDrawnColors(phone);
  expect(colors).toContain(COLORS.day.trafficFree);
  expect(colors).toHaveLength(2 * routeCount);
  await phone.getText('No live traffic data for this route').waitFor();
});

test('acceptance check 5: a destination outside the six countries is refused on the device', async () => {
  const phone = await app.openPhone();
  const requestUrls = [];
  phone.page.on('request', (request) => requestUrls.push(request.url()));
  await phone.dropPin({ lat: 52.52, lng: 13.405 });
  await phone.getButton('Route').click();

  await phone.getText("Guidance isn't available in this area").waitFor();
  expect(requestUrls).not.toContain(`${app.server.url}/routes`);
});

test('Avoid tolls replaces the tolled route', async () => {
  const phone = await openPreview(SAMPLE_LOCATIONS.eastVillage, {
    position: SAMPLE_LOCATIONS.westVillage,
  });
  const cards = getRouteCards(phone);
  expect(await cards.first().getAttribute('aria-label')).toMatch(/Toll/);

  await phone.page.getByRole('checkbox', { name: 'Avoid tolls' }).check();
  await cards.first().waitFor();
  expect((await getLabels(cards)).join()).not.toMatch(/Toll/);
});

test('an entrance named in the query is preselected, and the drive targets it', async () => {
  const phone = await app.openPhone();
  await phone.getButton('Where to?').click();
  await pickSearchResult(phone, '55 rue du Marché, entrée 3', '.*55 Rue du Marché');
  await phone.page.getByRole('radio', { name: 'Entrance 3', checked: true }).waitFor();

  await phone.getButton('Route').click();
  await phone.getButton('Go').click();
  expect((await phone.simulator.getActiveRoute()).entrance.label).toBe('3');
});

test('shared coordinates can be searched for', async () => {
  const phone = await app.openPhone();
  await phone.dropPin(SAMPLE_LOCATIONS.pharmacy);
  await phone.getText(/^47\.\d{5}, 1\.\d{5}$/).waitFor();
  await phone.getButton('Share coordinates').click();
  await phone.getButton('Close').click();
  const { sharedTexts, copiedTexts } = await phone.simulator.getDeviceOutput();

  await phone.getButton('Where to?').click();
  await pickSearchResult(phone, sharedTexts[0].replace('\n', ' '), copiedTexts[0]);
  expect(await phone.page.getByRole('heading').textContent()).toBe(copiedTexts[0]);
});

test('stops are added, reordered and removed in Route preview', async () => {
  const phone = await openPreview(SAMPLE_LOCATIONS.pharmacy);
  await phone.getButton(/^Edit trip/).click();
  for (const name of ['Halle aux Grains', 'Garage des Forges', 'École du Moulin']) {
    await phone.getButton('Add a stop').click();
    await pickSearchResult(phone, name);
  }
  await phone.getButton('Remove Garage des Forges').click();
  await phone.getButton('Move École du Moulin up').click();
  await phone.getButton('Done').click();
  await phone.getButton('Go').click();

  const { steps } = await phone.simulator.getActiveRoute();
  const stops = steps.filter(({ maneuver }) => maneuver === 'waypoint');
  expect(stops).toHaveLength(2);
  expect(getDistanceM(stops[0], SAMPLE_LOCATIONS.school)).toBeLessThan(150);
  expect(getDistanceM(stops[1], SAMPLE_LOCATIONS.marketHall)).toBeLessThan(150);
});

test('a trip is planned from another place, and driven from the car', async () => {
  const phone = await openPreview(SAMPLE_LOCATIONS.pharmacy);
  await phone.getButton(/^Edit trip/).click();
  await phone.getButton('My location, Starting point').click();
  await pickSearchResult(phone, 'École du Moulin');
  await phone.getButton('Done').click();
  await getRouteCards(phone).first().waitFor();

  const [{ polyline }] = await phone.simulator.getDrawnPolylines();
  expect(getDistanceM(toPoint(polyline[0]), SAMPLE_LOCATIONS.school)).toBeLessThan(100);
  expect(await phone.getButton('Go').count()).toBe(0);

  await phone.getButton('Start from my location').click();
  await phone.getButton('Go').click();
  const route = await phone.simulator.getActiveRoute();
  expect(getDistanceM(toPoint(route.polyline[0]), SAMPLE_LOCATIONS.southApproach)).toBeLessThan(30);
});

// Last in the file, since the jam and the incident stay on the server.
test('acceptance check 3: a jam and an incident show on the cards and the map', async () => {
  await addJamAndIncident(app.server);
  const phone = await openPreview(SAMPLE_LOCATIONS.pharmacy);

  expect(await getRouteCards(phone).first().getAttribute('aria-label')).toMatch(
    /1 incident, Traffic jam/,
  );
  expect(await getDrawnColors(phone)).toEqual(
    expect.arrayContaining([COLORS.day.trafficFree, COLORS.day.trafficJam]),
  );
  expect(await phone.getText('No live traffic data').count()).toBe(0);
});
