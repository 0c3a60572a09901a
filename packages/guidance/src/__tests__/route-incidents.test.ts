import { measurePolyline } from '@virage/geo';
import { expect, test } from 'vitest';

import { locateIncidents } from '../route/route-incidents.ts';
import { createIncident, TOWN_ROUTE } from './fixtures.ts';

const path = { route: TOWN_ROUTE, line: measurePolyline(TOWN_ROUTE.polyline) };
const incident = createIncident(TOWN_ROUTE, 500, { heading: 0 });
const findOffsets = (fields) =>
  locateIncidents(path, [{ ...incident, ...fields }], 0).map(({ offsetM }) => Math.round(offsetM));

test('an incident of unknown heading is on a route that uses either of its edges', () => {
  const edge = { ...incident.edge, id: -1 };
  expect(findOffsets({ edge })).toEqual([]);
  expect(
    findOffsets({ isHeadingUnknown: true, edge: { ...edge, oppositeId: incident.edge.id } }),
  ).toEqual([500]);
});

test('without an edge, an incident of unknown heading is on a route in any direction', () => {
  expect(findOffsets({ edge: undefined })).toEqual([]);
  expect(findOffsets({ edge: undefined, isHeadingUnknown: true })).toEqual([500]);
});
