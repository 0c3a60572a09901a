import { parkingSpotsResponseSchema } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createAsciiMap } from '../../../test/ascii-map.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { getStreetParkingAttributes } from '../import/parking-tags.ts';
import { ParkingService } from '../parking.service.ts';

const { builder, points, nodeIds, wayIds } = createAsciiMap(
  `
    a---b
    | x |   P   U         R
    | y |                 r
    d-E-c        u  n o
  A---B------C-----------D-------------------------------------------F
              X   1 2                                               Z
  `,
  {
    cellSizeM: 12,
    ways: {
      ABC: { name: 'Rue Basse', 'parking:both': 'lane', 'parking:both:fee': 'no' },
      CDF: { name: 'Rue Haute' },
      By: { highway: 'service' },
      xA: { highway: 'service', oneway: 'yes' },
      abcda: { amenity: 'parking', name: 'Les Halles', fee: 'Mo-Sa 09:00-19:00', capacity: '80' },
    },
    nodes: {
      P: { amenity: 'parking', access: 'private' },
      U: { amenity: 'parking', parking: 'underground', name: 'Mairie', 'name:ru': 'Мэрия' },
      u: { amenity: 'parking_entrance' },
      n: { amenity: 'parking_entrance', access: 'private' },
      o: { amenity: 'parking', parking: 'garage_boxes' },
      r: { amenity: 'parking_entrance', fee: 'yes' },
      1: { amenity: 'parking', parking: 'street_side' },
      2: { amenity: 'parking', parking: 'street_side' },
      Z: { amenity: 'parking' },
    },
  },
);

let server;
let spots;

beforeAll(async () => {
  server = await startTestServer({ mapFiles: [builder] });
  const query = { ...points.X, language: 'ru' };
  spots = parkingSpotsResponseSchema.parse(
    await server.client.fetchBody('GET', '/parking-spots', { query }),
  ).parkingSpots;
});
afterAll(() => server.stop());

test('lists public parking within 500 m, nearest first, with one entry for adjacent bays', () => {
  expect(spots).toMatchObject([
    { kind: 'street', name: 'Rue Basse', hasFee: false },
    { kind: 'underground', name: 'Мэрия' },
    { kind: 'street', name: 'Rue Haute', placeId: `n${nodeIds[1]}` },
    { kind: 'surface', name: 'Les Halles', hasFee: true, capacity: 80 },
    { kind: 'underground', hasFee: true, placeId: `n${nodeIds.r}` },
  ]);
});

test('a car park is listed at its vehicle entrance, and never at its exit', async () => {
  const getSpot = (name) => spots.find((spot) => spot.name === name);
  expect(getDistanceM(getSpot('Мэрия'), points.u)).toBeLessThan(1);
  const { place } = await server.client.fetchBody(
    'GET',
    `/places/${getSpot('Les Halles').placeId}`,
  );
  expect(place.entrances).toHaveLength(1);
  expect(getDistanceM(place.entrances[0], points.E)).toBeLessThan(2);
  expect(getDistanceM(getSpot('Les Halles'), points.E)).toBeLessThan(2);
});

test('every spot is a place', async () => {
  for (const { placeId } of spots) {
    const { place } = await server.client.fetchBody('GET', `/places/${placeId}`);
    expect(place.category).toBe('parking');
  }
});

test('the parking category leaves out private parking', async () => {
  const query = { ...points.X, category: 'parking' };
  const { places } = await server.client.fetchBody('GET', '/places', { query });
  const ids = places.map(({ providerId }) => providerId);
  expect(ids).toContain(`n${nodeIds.U}`);
  expect(ids).not.toContain(`n${nodeIds.P}`);
  expect(ids).not.toContain(`n${nodeIds.o}`);
});

test('street parking names its way, for the parking loop', async () => {
  const nearbySpots = await server.application.get(ParkingService).findParkingNear(points.X, 500);
  const streetSpots = nearbySpots.filter(({ kind }) => kind === 'street');
  expect(streetSpots.map((spot) => spot.wayIds)).toEqual([
    [wayIds.ABC],
    [wayIds.CDF],
    [wayIds.CDF],
  ]);
});

describe('street parking tags', () => {
  test.each([
    [{ 'parking:right': 'lane', 'parking:right:capacity': '6' }, { capacity: 6 }],
    [{ 'parking:both': 'on_kerb', 'parking:both:capacity': '6' }, { capacity: 12 }],
    [{ 'parking:lane:left': 'parallel', 'parking:condition:left': 'ticket' }, { hasFee: true }],
    [{ 'parking:both': 'lane', 'parking:left:access': 'private' }, { hasFee: undefined }],
  ])('%o allows parking', (tags, expected) => {
    expect(getStreetParkingAttributes(tags)).toMatchObject(expected);
  });

  test.each([
    { 'parking:both': 'no' },
    { 'parking:both': 'separate' },
    { 'parking:lane:both': 'no_stopping' },
    { 'parking:right': 'lane', 'parking:right:access': 'permit' },
    { 'parking:right': 'lane', 'parking:right:restriction': 'loading_only' },
    { 'parking:lane:both': 'parallel', 'parking:condition:both': 'residents' },
    { 'parking:both': 'lane', access: 'private' },
  ])('%o does not', (tags) => {
    expect(getStreetParkingAttributes(tags)).toBeUndefined();
  });
});
