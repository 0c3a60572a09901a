import type { TownBuilder } from './town-builder.ts';
import type { PlanPosition } from './town-plan.ts';

/** The blocks that hold a landmark, and therefore no houses. */
export const LANDMARK_BLOCK_CENTERS: PlanPosition[] = [
  [-100, 330],
  [100, 330],
  [300, 330],
  [500, 150],
  [-300, -330],
  [-500, 330],
  [300, -150],
];

function createAddress(houseNumber: string, street: string) {
  return { 'addr:housenumber': houseNumber, 'addr:street': street };
}

function addPublicBuildings(town: TownBuilder): void {
  town.addNode([-100, 300], {
    place: 'town',
    name: 'Belrive',
    'name:ru': 'Бельрив',
    population: '9200',
  });

  town.addNode([-100, 256], { entrance: 'main' });
  town.addArea(
    [
      [-135, 256],
      [-100, 256],
      [-65, 256],
      [-65, 285],
      [-135, 285],
    ],
    {
      building: 'civic',
      amenity: 'townhall',
      name: 'Mairie de Belrive',
      opening_hours: 'Mo-Fr 08:30-17:00',
      ...createAddress('31', 'Rue du Marché'),
    },
  );
  town.addRectangle([-186, 310], [-16, 404], { leisure: 'park', name: 'Jardin de la Mairie' });
  town.addRectangle([-588, 252], [-414, 404], { leisure: 'park', name: 'Parc du Château' });

  town.addRectangle([-388, -406], [-212, -250], {
    amenity: 'school',
    name: 'École du Moulin',
    ...createAddress('18', 'Rue des Écoles'),
  });
  town.addNode([-300, -256], { entrance: 'main' });
  town.addArea(
    [
      [-360, -256],
      [-300, -256],
      [-240, -256],
      [-240, -280],
      [-360, -280],
    ],
    { building: 'school' },
  );

  town.addRectangle([214, -180], [386, -74], { leisure: 'park', name: 'Square des Lavandières' });
  town.addRectangle([260, -228], [340, -192], {
    building: 'sports_centre',
    leisure: 'sports_centre',
    name: 'Piscine de Belrive',
    opening_hours: 'Tu-Su 10:00-20:00',
    ...createAddress('55', 'Rue des Écoles'),
  });
}

function addBuildingsWithEntrances(town: TownBuilder): void {
  town.addNode([255, 254], { entrance: 'staircase', ref: '1' });
  town.addNode([345, 254], { entrance: 'staircase', ref: '2' });
  town.addNode([300, 404], { entrance: 'staircase', ref: '3' });
  town.addNode([388, 264], { entrance: 'emergency' });
  town.addArea(
    [
      [225, 254],
      [255, 254],
      [345, 254],
      [388, 254],
      [388, 264],
      [388, 274],
      [312, 274],
      [312, 404],
      [300, 404],
      [288, 404],
      [288, 274],
      [225, 274],
    ],
    {
      building: 'apartments',
      name: 'Résidence des Tilleuls',
      ...createAddress('55', 'Rue du Marché'),
    },
  );

  town.addNode([422, 150], { entrance: 'main' });
  town.addArea(
    [
      [422, 120],
      [588, 120],
      [588, 180],
      [422, 180],
      [422, 150],
    ],
    {
      building: 'retail',
      amenity: 'marketplace',
      name: 'Halle aux Grains',
      opening_hours: 'We,Sa 07:00-13:00',
      ...createAddress('6', 'Rue Saint-Martin'),
    },
  );
}

function addCarParks(town: TownBuilder): void {
  const aisle = { highway: 'service', service: 'parking_aisle' };
  town.addRectangle([30, 270], [170, 390], {
    amenity: 'parking',
    parking: 'surface',
    name: 'Parking du Marché',
    fee: 'no',
    capacity: '180',
  });
  town.addWay(
    [
      [200, 240],
      [160, 285],
      [45, 285],
      [45, 375],
      [160, 375],
      [160, 285],
    ],
    aisle,
  );

  town.addNode([565, 95], { amenity: 'parking_entrance', parking: 'underground' });
  town.addWay(
    [
      [600, 60],
      [565, 95],
    ],
    { highway: 'service' },
  );
  town.addArea(
    [
      [430, 80],
      [565, 80],
      [565, 95],
      [565, 112],
      [430, 112],
    ],
    {
      amenity: 'parking',
      parking: 'underground',
      name: 'Parking de la Halle',
      fee: 'yes',
      capacity: '240',
    },
  );

  town.addRectangle([325, 300], [385, 350], {
    amenity: 'parking',
    parking: 'surface',
    name: 'Parking des Tilleuls',
    access: 'private',
  });
  town.addRectangle([-150, -555], [-50, -465], {
    amenity: 'parking',
    parking: 'surface',
    name: 'Parking de la Gare',
    fee: 'yes',
    capacity: '90',
  });
  town.addWay(
    [
      [-200, -420],
      [-140, -480],
      [-60, -480],
    ],
    aisle,
  );
}

export function addLandmarks(town: TownBuilder): void {
  addPublicBuildings(town);
  addBuildingsWithEntrances(town);
  addCarParks(town);
}
