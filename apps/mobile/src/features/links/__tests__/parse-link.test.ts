import { expect, test } from '@jest/globals';

import { parseLink } from '../parse-link.ts';

const POINT = { lat: 48.11, lng: -1.68 };

test.each([
  ['geo:48.11,-1.68', POINT],
  ['GEO:48.11,-1.68?z=17', POINT],
  ['geo://48.11,%20-1.68', POINT],
  ['geo:48.11%2C-1.68', POINT],
  ['geo:48.11,-1.68,35;crs=wgs84;u=20', POINT],
  ['geo:0,0?q=48.11,-1.68', POINT],
  ['geo:0,0?q=48.11, -1.68 (Café (nord))', { ...POINT, name: 'Café (nord)' }],
  ['geo:1,2?z=3&q=48.11,-1.68(%D0%94%D0%BE%D0%BC)', { ...POINT, name: 'Дом' }],
  ['virage://place?lat=48.11&lng=-1.68', POINT],
  ['virage://place/?lng=-1.68&lat=48.11&name=Chez+Paul#top', { ...POINT, name: 'Chez Paul' }],
])('%s is a place', (url, selection) => {
  expect(parseLink(url)).toEqual({ kind: 'place', selection });
});

test.each([
  ['geo:0,0?q=12+rue+de+Paris%2C%0ARennes', '12 rue de Paris, Rennes'],
  ['geo:0,0?q=Тверская 12', 'Тверская 12'],
  ['geo:0,0?q=100%', '100%'],
  ['virage://search?q=eczane', 'eczane'],
])('%s is a search', (url, query) => {
  expect(parseLink(url)).toEqual({ kind: 'search', query });
});

test.each([
  'geo:',
  'geo:0,0',
  'geo:0,0?q=',
  'geo:48.11',
  'geo:91,0',
  'geo:1.2.3,4',
  'geo:%E0%A4%A',
  `geo:0,0?q=${'a'.repeat(201)}`,
  'virage://place?lat=48.11',
  'virage://place?lat=&lng=',
  'virage://search',
  'virage://navigate?lat=48.11&lng=-1.68',
])('%s is invalid', (url) => {
  expect(parseLink(url)).toEqual({ kind: 'invalid' });
});

test.each(['virage://', 'virage://expo-development-client/?url=x', 'exp+virage://x'])(
  '%s only launches the app',
  (url) => {
    expect(parseLink(url)).toBeUndefined();
  },
);
