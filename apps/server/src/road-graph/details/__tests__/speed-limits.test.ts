import { expect, test } from 'vitest';

import { parseSpeedLimit } from '../speed-limits.ts';

test.each([
  [{ maxspeed: '50' }, 50, 'posted'],
  [{ maxspeed: '50 km/h' }, 50, 'posted'],
  [{ maxspeed: '30 mph' }, 48, 'posted'],
  [{ maxspeed: '60; 40' }, 40, 'posted'],
  [{ maxspeed: 'FR:zone30' }, 30, 'posted'],
  [{ 'zone:maxspeed': 'FR:30' }, 30, 'posted'],
  [{ maxspeed: '40', 'maxspeed:type': 'RU:urban' }, 40, 'posted'],
  [{ maxspeed: 'RU:urban' }, 60, 'implicit'],
  [{ maxspeed: 'UA:urban' }, 50, 'implicit'],
  [{ 'source:maxspeed': 'FR:rural' }, 80, 'implicit'],
  [{ maxspeed: 'signals', 'maxspeed:type': 'FR:motorway' }, 130, 'implicit'],
])('reads %o as %i km/h, %s', (tags, speedLimitKmh, source) => {
  expect(parseSpeedLimit(tags)).toEqual({ speedLimitKmh, source });
});

test.each(['none', 'signals', 'DE:urban', '0', '600', '', 'constructor'])(
  'finds no limit in maxspeed=%s',
  (maxspeed) => {
    expect(parseSpeedLimit({ highway: 'residential', maxspeed })).toBeUndefined();
  },
);

test('prefers the limit of the direction of travel', () => {
  const tags = { maxspeed: '90', 'maxspeed:backward': '70' };
  expect(parseSpeedLimit(tags, 'forward').speedLimitKmh).toBe(90);
  expect(parseSpeedLimit(tags, 'backward').speedLimitKmh).toBe(70);
});
