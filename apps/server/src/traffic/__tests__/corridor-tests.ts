import { measurePolyline, projectOntoPolyline, toCoordinate } from '@virage/geo';
import { afterEach, expect, test } from 'vitest';

import { fetchRoutes } from '../../routing/__tests__/route-helpers.ts';
import { refreshRoute, sendFeed } from './traffic-helpers.ts';

/**
 * Defines the tests for two towns joined by a main road along latitude 47 and by a slower road. The
 * stretch under test is so far from both towns that Valhalla crosses it on shortcuts.
 */
export function defineCorridorTests(getServer, westTown, eastTown) {
  const middle = { lat: 47, lng: 3.005 };
  const shortStretch = [3, 3.01].map((lng) => toCoordinate({ lat: 47, lng }));
  const longStretch = [2.97, 3.04].map((lng) => toCoordinate({ lat: 47, lng }));

  const passesMiddle = ({ polyline }) =>
    projectOntoPolyline(measurePolyline(polyline), middle).distanceM < 20;
  const fetchEastboundRoutes = () => fetchRoutes(getServer(), westTown, eastTown);
  const usesMainRoad = async () => passesMiddle((await fetchEastboundRoutes())[0]);

  afterEach(() => sendFeed(getServer(), { polyline: longStretch, speedKmh: 200 }));

  test.each([
    ['a closure', { polyline: shortStretch, closed: true }],
    ['a jam', { polyline: longStretch, speedKmh: 5 }],
  ])('%s half-way is avoided in its direction, until it expires', async (_name, segment) => {
    expect(await usesMainRoad()).toBe(true);
    expect(await sendFeed(getServer(), segment)).toEqual({ matchedCount: 1, unmatchedCount: 0 });
    expect(await usesMainRoad()).toBe(false);
    expect(passesMiddle((await fetchRoutes(getServer(), eastTown, westTown))[0])).toBe(true);

    await sendFeed(getServer(), { ...segment, ttlS: 0.5 });
    await expect.poll(usesMainRoad, { timeout: 20_000 }).toBe(true);
  });

  test('no alternative crosses a closure', async () => {
    await sendFeed(getServer(), { polyline: shortStretch, closed: true });
    expect((await fetchEastboundRoutes()).filter(passesMiddle)).toEqual([]);
  });

  test('a guided driver is rerouted round a closure an hour ahead', async () => {
    const [route] = await fetchEastboundRoutes();
    await sendFeed(getServer(), { polyline: shortStretch, closed: true });
    const { replacement } = await refreshRoute(getServer(), route, 100);
    expect(replacement.reason).toBe('closure');
    expect(passesMiddle(replacement.route)).toBe(false);
  });

  test.each([
    ['one edge', shortStretch],
    ['several edges', longStretch],
  ])('a driver who starts inside a closure of %s gets a way out', async (_name, polyline) => {
    await sendFeed(getServer(), { polyline, closed: true });
    const [route] = await fetchRoutes(getServer(), { ...middle, heading: 90 }, eastTown);
    expect(route.polyline[0][1]).toBeCloseTo(middle.lng, 3);
    expect(route.polyline.at(-1)[1]).toBeCloseTo(eastTown.lng, 2);
  });

  test('1 km/h does not close a road', async () => {
    const [route] = await fetchEastboundRoutes();
    await sendFeed(getServer(), { polyline: shortStretch, speedKmh: 1 });
    const { current } = await refreshRoute(getServer(), route, 0);
    expect(current.hasClosureAhead).toBe(false);
    expect(current.remainingDurationS).toBeGreaterThan(route.durationS + 1000);
    const [localRoute] = await fetchRoutes(
      getServer(),
      { lat: 47, lng: 2.985 },
      { lat: 47, lng: 3.025 },
    );
    expect(passesMiddle(localRoute)).toBe(true);
  });
}
