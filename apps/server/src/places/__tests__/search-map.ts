import { movePoint } from '@virage/geo';

import { OsmBuilder } from '../../../../../dev/osm/osm-builder.ts';

export const CITIES = {
  moscow: { lat: 55.757, lng: 37.615 },
  rennes: { lat: 48.111, lng: -1.68 },
  nantes: { lat: 47.218, lng: -1.553 },
  kyiv: { lat: 50.45, lng: 30.52 },
  minsk: { lat: 53.9, lng: 27.56 },
  almaty: { lat: 43.245, lng: 76.93 },
  istanbul: { lat: 40.985, lng: 29.03 },
};

export function getCityPoint(city, eastM, northM) {
  return movePoint(movePoint(CITIES[city], 90, eastM), 0, northM);
}

function createCityBuilder(builder, city) {
  const addNode = (eastM, northM, tags) => builder.addNode(getCityPoint(city, eastM, northM), tags);
  return {
    addNode,
    /** Adds one way between each two consecutive values of `eastsM`. */
    addStreet(northM, tags, eastsM = [0, 500]) {
      const nodeIds = eastsM.map((eastM) => addNode(eastM, northM));
      return nodeIds
        .slice(1)
        .map((nodeId, index) =>
          builder.addWay([nodeIds[index], nodeId], { highway: 'residential', ...tags }),
        );
    },
    addHouses(northM, numbers, tags) {
      return numbers.map((number, index) =>
        addNode(100 * index, northM + 15, { 'addr:housenumber': number, ...tags }),
      );
    },
    addSquare(eastM, northM, halfSizeM, tags) {
      const center = getCityPoint(city, eastM, northM);
      const corners = [45, 135, 225, 315].map((bearingDeg) =>
        movePoint(center, bearingDeg, halfSizeM * Math.SQRT2),
      );
      return builder.addArea(corners, tags);
    },
  };
}

function addMoscow({ addNode, addStreet, addHouses, addSquare }) {
  addNode(0, 0, { place: 'city', name: 'Москва', 'name:en': 'Moscow' });
  addStreet(200, { name: 'Тверская улица', 'name:en': 'Tverskaya Street' });
  addHouses(200, ['12', '29 к2', '29 с2', '29', '12А', '7/1'], { 'addr:street': 'Тверская улица' });
  addStreet(500, { name: 'Ленинский проспект' }, [-9000, -4000, -1000, 0, 3000, 9000]);
  addNode(8800, 520, { 'addr:street': 'Ленинский пр-т', 'addr:housenumber': '150' });
  addStreet(800, { name: 'улица 8 Марта' });
  addHouses(800, ['3', '8'], { 'addr:street': 'улица 8 Марта' });
  for (const [index, name] of ['1-я Парковая улица', '2-я Парковая улица'].entries()) {
    addStreet(1100 + 300 * index, { name });
    addHouses(1100 + 300 * index, ['1', '2'], { 'addr:street': name });
  }
  addNode(2000, 0, { railway: 'station', name: 'Курская' });
  addNode(2500, 0, { railway: 'station', station: 'subway', name: 'Семёновская' });
  addNode(300, 0, { amenity: 'pharmacy', name: 'Ригла', opening_hours: 'Mo-Su 09:00-21:00' });
  addNode(100, 0, { amenity: 'pharmacy', name: 'Горздрав', opening_hours: 'когда как' });
  addNode(900, 0, { amenity: 'fuel' });
  addNode(-600, 0, { amenity: 'parking', name: 'Манеж', fee: 'yes', parking: 'underground' });
  addNode(-700, 0, { amenity: 'parking', name: 'Двор' });
  addNode(-800, 0, { amenity: 'parking', name: 'Сквер', fee: 'no' });
  addNode(-900, 0, { shop: 'convenience', name: 'Дикси', opening_hours: '24/7' });
  addNode(-1000, 0, { shop: 'mobile_phone', name: 'Free' });
  addNode(-1100, 0, { amenity: 'college', name: 'Гуманитарный колледж' });
  addNode(-1200, 0, { shop: 'mall', name: 'ГУМ' });
  addNode(-1300, 0, { railway: 'station', station: 'funicular', name: 'Верхняя' });
  addNode(-1400, 0, { tourism: 'museum', name: 'Музей вокзалу' });
  addNode(3000, 0, { amenity: 'theatre', name: 'Большой театр' });
  addNode(-1500, 0, { amenity: 'theatre', name: 'Театр на Таганке' });
  addNode(-1600, 0, { amenity: 'bar', name: 'Open Bar', opening_hours: 'off' });
  addStreet(1700, { name: 'Открытое шоссе' });
  for (let index = 1; index <= 7; index++) {
    addNode(300 * index + 300, -50, { amenity: 'atm', name: `ATM${index}` });
  }
  addNode(400, -100, { amenity: 'cafe', name: 'Квартира 44' });
  addNode(600, -100, { shop: 'convenience', name: 'Пятёрочка' });
  addSquare(600, -100, 10, { building: 'yes', name: 'Пятёрочка' });
  addNode(0, -40_000, { place: 'village', name: 'Ивановка' });
  addHouses(-40_000, ['5'], { 'addr:place': 'Ивановка' });
  for (let index = 0; index < 50; index++) {
    addStreet(-1000 - 300 * index, { name: `Rue de Rennes ${'abcdefghij'[index % 10]}${index}` });
  }
}

function addRennes({ addNode, addStreet, addHouses, addSquare }, builder) {
  const toMembers = (type, role, refs) => refs.map((ref) => ({ type, role, ref }));
  addNode(0, 0, { place: 'city', name: 'Rennes', 'name:ru': 'Ренн' });
  builder.addRelation(toMembers('way', 'outer', [addSquare(0, 0, 3000, {})]), {
    type: 'boundary',
    boundary: 'administrative',
    admin_level: '8',
    name: 'Rennes',
    postal_code: '35000',
  });
  addNode(0, 3100, { place: 'town', name: 'Saint-Grégoire' });
  addNode(0, 2990, { shop: 'florist', name: 'Fleurs du Nord' });
  builder.addRelation(
    [
      ...toMembers('way', 'street', addStreet(200, { name: 'Rue de Paris' })),
      ...toMembers('node', 'house', addHouses(200, ['11', '11 bis', '12', '14;16'])),
    ],
    { type: 'associatedStreet', name: 'Rue de Paris' },
  );
  addNode(450, 190, { shop: 'laundry', name: 'Paris Pressing' });
  addStreet(500, { name: 'Rue de Rivoli' });
  addStreet(800, { name: 'Boulevard Saint-Michel' });
  addStreet(1100, { name: 'Avenue Foch', old_name: 'Avenue du Bois' });
  addNode(100, 0, { amenity: 'pharmacy', name: "Pharmacie de l'Hôtel-Dieu" });
  addNode(-100, -100, { amenity: 'townhall', name: 'Mairie' });
  addNode(-100, -200, { tourism: 'hotel', name: 'Nemours' });
  addNode(-100, -300, { amenity: 'restaurant', name: 'Vesuvio', cuisine: 'italian;pizza' });
  addNode(0, -200, { place: 'neighbourhood', name: 'Centre-Ville' });
  addNode(700, 0, { amenity: 'fuel', name: 'Relais du Canal', brand: 'Avia' });
  addSquare(1000, 1000, 150, {
    building: 'yes',
    'addr:street': 'Avenue Foch',
    'addr:housenumber': '2',
  });
  addNode(1120, 900, {
    shop: 'books',
    name: 'Page',
    'addr:street': 'Avenue Foch',
    'addr:housenumber': '2',
  });
  addNode(830, 1100, { 'addr:street': 'Avenue Foch', 'addr:housenumber': '4' });
  builder.addRelation(toMembers('way', 'outer', [addSquare(-500, 0, 40, {})]), {
    type: 'multipolygon',
    tourism: 'museum',
    name: 'Les Champs Libres',
    alt_name: 'Musée de Bretagne',
  });
}

function addOtherCities(getCity) {
  for (const [city, name, street, houseNumber] of [
    ['nantes', 'Nantes', { name: 'Rue de Paris' }, '12'],
    ['kyiv', 'Київ', { name: 'вулиця Хрещатик', 'name:ru': 'улица Крещатик' }, '22-А'],
    ['minsk', 'Мінск', { name: 'праспект Пераможцаў', 'name:ru': 'проспект Победителей' }, '65'],
    ['almaty', 'Алматы', { name: 'Абай даңғылы', 'name:ru': 'проспект Абая' }, '10'],
    ['istanbul', 'İstanbul', { name: 'Moda Caddesi' }, '28'],
  ]) {
    const { addNode, addStreet, addHouses } = getCity(city);
    addNode(0, 0, { place: 'city', name });
    addStreet(200, street);
    addHouses(200, [houseNumber], { 'addr:street': street.name });
  }
  for (let index = 1; index <= 300; index++) {
    const isNightPharmacy = index % 150 === 0;
    getCity('almaty').addNode(10 * index, -100, {
      amenity: 'pharmacy',
      name: `Садыхан ${index}`,
      opening_hours: isNightPharmacy ? '20:00-08:00' : `08:00-${18 + (index % 5)}:00`,
    });
  }
  getCity('almaty').addNode(0, -200, { railway: 'station', name: 'Алматы-2' });
  getCity('kyiv').addStreet(500, { name: 'Солом’янська вулиця' });
  getCity('kyiv').addNode(5, 215, {
    amenity: 'bank',
    name: 'Monobank',
    'addr:street': 'вулиця Хрещатик',
    'addr:housenumber': '24',
  });
  const { addNode, addStreet } = getCity('istanbul');
  addNode(0, 300, { place: 'suburb', name: 'Caferağa' });
  addStreet(500, { name: 'İleri Sokağı' });
  addNode(100, 0, { amenity: 'pharmacy', name: 'Işık Eczanesi' });
  addNode(200, 0, { amenity: 'pharmacy', name: 'Açıkgöz Eczanesi', opening_hours: 'off' });
}

/** A few streets, houses and businesses in seven cities of the six countries. */
export function createSearchMap() {
  const builder = new OsmBuilder();
  const getCity = (city) => createCityBuilder(builder, city);
  addMoscow(getCity('moscow'));
  addRennes(getCity('rennes'), builder);
  addOtherCities(getCity);
  return builder;
}
