import {
  formatBoundingBox,
  placeResponseSchema,
  placeSearchResponseSchema,
} from '@virage/contracts';
import { getBoundingBoxAround } from '@virage/geo';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { startTestServer } from '../../../test/test-server.ts';
import { Clock } from '../../common/clock.ts';
import { SettlementService } from '../settlement.service.ts';
import { SEARCH_CASES } from './search-cases.ts';
import { CITIES, createSearchMap, getCityPoint } from './search-map.ts';

let server;

async function searchPlaces(city, parameters) {
  const query = { ...CITIES[city], ...parameters };
  return placeSearchResponseSchema.parse(await server.client.fetchBody('GET', '/places', { query }))
    .places;
}

async function fetchPlace(path, query) {
  return placeResponseSchema.parse(await server.client.fetchBody('GET', path, { query })).place;
}

beforeAll(async () => {
  // Two copies stand for overlapping extracts, so that every test also checks for doubled places.
  server = await startTestServer({ mapFiles: [createSearchMap(), createSearchMap()] });
});
afterAll(() => server.stop());

describe.each(Object.entries(SEARCH_CASES))('%s', (_kind, cases) => {
  test.each(cases)('in %s, %j', async (city, query, expectedNames) => {
    const places = await searchPlaces(city, { query });
    const localPlaces = places.filter(({ distanceM }) => distanceM < 50_000);
    expect(localPlaces.map(({ name }) => name)).toEqual(expectedNames);
    expect(localPlaces.filter(({ isApproximate }) => isApproximate)).toEqual([]);
  });
});

describe('search', () => {
  test.each(['Тверская 13', 'Тверская 29к3', 'Тверская 2', 'Тверская 71'])(
    '"%s", which the map lacks, gives the street as approximate',
    async (query) => {
      expect(await searchPlaces('moscow', { query })).toMatchObject([
        { name: 'Тверская улица', category: 'street', isApproximate: true },
      ]);
    },
  );

  test('the only place with exactly the typed name is featured', async () => {
    const places = await searchPlaces('moscow', { query: 'гум' });
    expect(places.map(({ name, isFeatured }) => [name, isFeatured])).toEqual([
      ['Гуманитарный колледж', undefined],
      ['ГУМ', true],
    ]);
  });

  test('a name with a preposition is found from another city', async () => {
    expect(await searchPlaces('minsk', { query: 'театр на Таганке' })).toMatchObject([
      { name: 'Театр на Таганке' },
    ]);
  });

  test.each(['pharmacie ouverte', 'pharmacy open now', 'аптека открыто', 'şu an açık eczane'])(
    '"%s" leaves out the places that are closed now',
    async (query) => {
      const getDate = vi.spyOn(server.application.get(Clock), 'getDate');
      onTestFinished(() => getDate.mockRestore());
      const searchNames = async (time) => {
        getDate.mockReturnValue(new Date(time));
        return (await searchPlaces('moscow', { query, limit: 2 })).map(({ name }) => name);
      };
      expect(await searchNames('2027-02-02T20:59+03:00')).toEqual(['Горздрав', 'Ригла']);
      expect(await searchNames('2027-02-02T21:01+03:00')).toEqual(['Горздрав', 'Işık Eczanesi']);
    },
  );

  test.each([
    ['аптека открыто', '03:00', [150, 300]],
    ['Садыхан открыто', '03:00', [150, 300]],
    ['открытая аптека у вокзала', '03:00', [150, 300]],
    ['открытая аптека у вокзала', '12:00', [1, 2, 3, 4, 5]],
  ])('"%s" at %s looks past the closed places', async (query, time, expectedNumbers) => {
    const getDate = vi.spyOn(server.application.get(Clock), 'getDate');
    onTestFinished(() => getDate.mockRestore());
    getDate.mockReturnValue(new Date(`2027-02-02T${time}+05:00`));
    const places = await searchPlaces('almaty', { query });
    expect(places.filter(({ distanceM }) => distanceM < 50_000).map(({ name }) => name)).toEqual(
      expectedNumbers.map((number) => `Садыхан ${number}`),
    );
  });

  test('a house in another town does not replace the street nearby', async () => {
    expect(await searchPlaces('nantes', { query: '11 rue de Paris' })).toMatchObject([
      { address: 'Nantes', isApproximate: true },
      { address: '11 Rue de Paris, Rennes' },
    ]);
  });

  test.each([1, 20])('a city is among %i results behind 50 nearer streets', async (limit) => {
    const places = await searchPlaces('moscow', { query: 'Rennes', limit });
    expect(places).toHaveLength(limit);
    expect(places.at(-1)).toMatchObject({ category: 'settlement', isFeatured: true });
    const distancesM = places.map(({ distanceM }) => distanceM);
    expect(distancesM).toEqual(distancesM.toSorted((first, second) => first - second));
  });

  test.each([
    ['12 rue de Paris Rennes', '12 Rue de Paris, Rennes'],
    ['12 rue de Paris Renn', '12 Rue de Paris, Rennes'],
    ['rue de Paris 35000', 'Rennes'],
    ['pharmacie Rennes', 'Rennes'],
  ])('"%s" finds only the place in the named town', async (query, address) => {
    expect(await searchPlaces('nantes', { query })).toMatchObject([{ address }]);
  });

  test('a category lists the nearest places first, and narrows a query', async () => {
    expect(await searchPlaces('moscow', { category: 'pharmacy', limit: 2 })).toMatchObject([
      { name: 'Горздрав', distanceM: 100 },
      { name: 'Ригла', distanceM: 300 },
    ]);
    expect(await searchPlaces('rennes', { category: 'shop', query: 'Paris' })).toMatchObject([
      { name: 'Paris Pressing' },
    ]);
  });

  test('names and addresses are in the requested language where the map has them', async () => {
    expect(await searchPlaces('moscow', { query: 'Тверская 12', language: 'en' })).toMatchObject([
      { name: 'Tverskaya Street, 12', address: 'Tverskaya Street, 12, Moscow' },
    ]);
  });

  test('the town comes from its boundary, though another town is nearer', async () => {
    expect(await searchPlaces('rennes', { query: 'Fleurs' })).toMatchObject([
      { address: 'Rennes' },
    ]);
  });

  test('coordinates give that point, which can be fetched by its id', async () => {
    const [place] = await searchPlaces('moscow', { query: '48.11293, -1.68' });
    expect(place).toMatchObject({ lat: 48.11293, lng: -1.68, address: '11 Rue de Paris, Rennes' });
    expect(place).toMatchObject(await fetchPlace(`/places/${place.providerId}`));
  });
});

describe('bad input', () => {
  const sendQuery = (query) =>
    server.client.sendRequest('GET', '/places', { query: { ...CITIES.moscow, ...query } });

  test.each([
    '',
    '   ',
    '?!.,',
    'qqqqqq',
    '😀',
    `'"`,
    '%',
    '_',
    '\\',
    '\0',
    'x'.repeat(200),
    '😀'.repeat(200),
  ])('query %# finds nothing', async (query) => {
    expect(await searchPlaces('moscow', { query })).toEqual([]);
  });

  test.each([{}, { query: 'x'.repeat(201) }, { category: 'zoo' }, { query: 'a', limit: 0 }])(
    'parameters %# are refused',
    async (parameters) => {
      expect((await sendQuery(parameters)).body.code).toBe('VALIDATION_FAILED');
    },
  );

  test('no text within the length limit fails', async () => {
    const fragments = [
      ...'rue,12,к,д.,№,/,-,°,N,подъезд,аптека,Тверская,%,½,ﷺ, , '.split(','),
      ',',
    ];
    const unit = fc.oneof(
      fc.constantFrom(...fragments),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 24, size: 'max' }), async (query) => {
        expect((await sendQuery({ query })).status).toBe(200);
      }),
      { seed: 4, numRuns: 150 },
    );
  });
});

describe('one place', () => {
  test.each([
    ['the building under the pin, not a nearer address', [860, 1100], '2 Avenue Foch'],
    ['an address beside the pin', [205, 195], '12 Rue de Paris'],
    ['a street without houses', [480, 510], 'Rue de Rivoli'],
    ['coordinates far from everything', [0, -2000], '48.09301, -1.68000'],
  ])('reverse geocoding gives %s', async (_name, offsetsM, name) => {
    const point = getCityPoint('rennes', ...offsetsM);
    expect(await fetchPlace('/places/reverse', point)).toMatchObject({ name });
  });

  test('hours are evaluated when well-formed, and always sent as written', async () => {
    const [malformed, wellFormed] = await searchPlaces('moscow', { category: 'pharmacy' });
    const { openingHours } = await fetchPlace(`/places/${wellFormed.providerId}`);
    expect(openingHours.week[0]).toEqual([{ fromMinute: 540, toMinute: 1260 }]);
    const place = await fetchPlace(`/places/${malformed.providerId}`);
    expect([place.hours, place.openingHours]).toEqual(['когда как', undefined]);
  });

  test('an unknown id is not found', async () => {
    expect((await server.client.sendRequest('GET', '/places/n0')).body.code).toBe('NOT_FOUND');
  });
});

test('a viewport lists its businesses, and no streets, houses or towns', async () => {
  const bbox = formatBoundingBox(getBoundingBoxAround(CITIES.moscow, 450));
  const { places } = await server.client.fetchBody('GET', '/places/local', { query: { bbox } });
  expect(places.map(({ name }) => name).toSorted()).toEqual(['Горздрав', 'Квартира 44', 'Ригла']);
});

test('the towns near a point come nearest first', async () => {
  const service = server.application.get(SettlementService);
  expect(await service.findTownsNear(CITIES.rennes, 50_000, 5)).toMatchObject([
    { name: 'Rennes', localizedNames: { ru: 'Ренн' } },
    { name: 'Saint-Grégoire' },
  ]);
});
