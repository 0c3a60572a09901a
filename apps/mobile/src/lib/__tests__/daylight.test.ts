import { expect, test } from '@jest/globals';

import { isDaylight } from '../daylight.ts';

const RENNES = { lat: 48.11, lng: -1.68 };
const MURMANSK = { lat: 68.97, lng: 33.08 };
const VLADIVOSTOK = { lat: 43.12, lng: 131.89 };

test.each([
  ['2026-06-15T21:50:00+02:00', RENNES, true],
  ['2026-06-15T22:20:00+02:00', RENNES, false],
  ['2026-12-15T08:30:00+01:00', RENNES, false],
  ['2026-06-15T01:00:00+03:00', MURMANSK, true],
  ['2026-12-21T12:45:00+03:00', MURMANSK, false],
  ['2026-06-15T07:00:00+10:00', VLADIVOSTOK, true],
])('%s at %j', (time, position, expected) => {
  expect(isDaylight(Date.parse(time), position)).toBe(expected);
});

test("without a position it follows the phone's clock", () => {
  expect(isDaylight(new Date(2026, 5, 15, 12).getTime())).toBe(true);
  expect(isDaylight(new Date(2026, 5, 15, 23).getTime())).toBe(false);
});
