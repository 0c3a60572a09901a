import type { TownBuilder } from './town-builder.ts';

const EASTBOUND_Y = 1000;
const WESTBOUND_Y = 1020;
const RAMP_LENGTH_M = 350;

const INTERCHANGES = [
  {
    x: -1500,
    exitNumber: '7',
    village: 'La Roche',
    roadName: 'Route de la Roche',
    destination: 'Belrive-Ouest;La Roche',
  },
  {
    x: 1500,
    exitNumber: '8',
    village: 'Les Granges',
    roadName: 'Route des Granges',
    destination: 'Belrive-Est;Les Granges',
  },
];

/** `direction` is 1 for the eastbound carriageway and -1 for the westbound one. */
function addCarriageway(
  town: TownBuilder,
  y: number,
  direction: number,
  signDestination: string,
): void {
  const motorway = { highway: 'motorway', ref: 'A 85', oneway: 'yes', lanes: '2', maxspeed: '110' };
  const ramp = { highway: 'motorway_link', oneway: 'yes', maxspeed: '70' };
  for (const { x, exitNumber, destination } of INTERCHANGES) {
    const exitX = x - direction * RAMP_LENGTH_M;
    const junctionY = y - direction * 100;
    town.addNode([exitX, y], { highway: 'motorway_junction', ref: exitNumber });
    town.addWay(
      [
        [exitX, y],
        [x - direction * 150, y - direction * 40],
        [x, junctionY],
      ],
      { ...ramp, destination },
    );
    town.addWay(
      [
        [x, junctionY],
        [x + direction * 150, y - direction * 40],
        [x + direction * RAMP_LENGTH_M, y],
      ],
      { ...ramp, destination: signDestination, 'destination:ref': 'A 85' },
    );
  }
  const addStretch = (positionsX: number[], toll: string) =>
    town.addWay(
      positionsX.map((x) => [x * direction, y]),
      { ...motorway, toll },
    );
  addStretch([-2400, -1850, -1150], 'no');
  addStretch([-1150, 1150], 'yes');
  addStretch([1150, 1850, 2400], 'no');
}

function addBypass(town: TownBuilder): void {
  addCarriageway(town, EASTBOUND_Y, 1, 'Vierzon');
  addCarriageway(town, WESTBOUND_Y, -1, 'Tours');
  for (const { x, village, roadName } of INTERCHANGES) {
    const road = { highway: 'secondary', name: roadName, maxspeed: '70' };
    town.addNode([x + 40, 720], { place: 'village', name: village, population: '400' });
    town.addWay(
      [
        [x, 420],
        [x, 900],
      ],
      road,
    );
    town.addWay(
      [
        [x, 900],
        [x, 1120],
      ],
      { ...road, bridge: 'yes', layer: '1' },
    );
    for (let y = 600; y < 840; y += 45) {
      town.addRectangle([x + 14, y], [x + 30, y + 20], { building: 'house' });
      town.addRectangle([x - 32, y + 15], [x - 14, y + 33], { building: 'house' });
    }
  }
}

function addCountryRoads(town: TownBuilder): void {
  const westRoad = { highway: 'primary', ref: 'D 751', name: 'Route de Tours', maxspeed: '70' };
  town.addNode([-1050, 420], { highway: 'speed_camera', maxspeed: '40' });
  town.addWay(
    [
      [-2400, 420],
      [-1500, 420],
      [-1150, 420],
    ],
    westRoad,
  );
  town.addWay(
    [
      [-1150, 420],
      [-1050, 420],
      [-950, 420],
    ],
    { ...westRoad, maxspeed: '40' },
  );
  town.addWay(
    [
      [-950, 420],
      [-600, 420],
    ],
    westRoad,
  );
  town.addWay(
    [
      [600, 420],
      [1100, 420],
      [1500, 420],
      [2400, 420],
    ],
    { ...westRoad, name: 'Route de Vierzon' },
  );

  const ringRoad = { highway: 'secondary', name: 'Rocade Est', ref: 'D 120', maxspeed: '70' };
  town.addWay(
    [
      [600, -420],
      [760, -480],
      [1000, -590],
      [1050, -600],
      [1085, -585],
      [1100, -550],
      [1100, -300],
    ],
    ringRoad,
  );
  town.addWay(
    [
      [1100, -300],
      [1100, 250],
    ],
    { ...ringRoad, tunnel: 'yes', layer: '-1' },
  );
  town.addWay(
    [
      [1100, 250],
      [1100, 420],
    ],
    ringRoad,
  );

  town.addWay(
    [
      [0, -1600],
      [0, -1100],
      [0, -600],
    ],
    { highway: 'primary', ref: 'D 12', name: 'Route de Châteauroux', maxspeed: 'FR:rural' },
  );
  town.addWay(
    [
      [0, -1100],
      [-1100, -1100],
      [-1250, -1040],
      [-1300, -900],
      [-1300, -600],
    ],
    { highway: 'unclassified', name: 'Route de la Ferme', surface: 'asphalt' },
  );
  town.addWay(
    [
      [-600, -600],
      [-1300, -600],
    ],
    { highway: 'unclassified', name: 'Chemin des Vignes', surface: 'gravel' },
  );
  town.addRectangle([-1350, -660], [-1315, -620], { building: 'farm', name: 'Ferme des Vignes' });
}

function addLandscape(town: TownBuilder): void {
  town.addWay(
    [
      [2400, 0],
      [-2400, 0],
    ],
    { waterway: 'river', name: 'La Lise' },
  );
  town.addRectangle([-2400, -32], [2400, 32], {
    natural: 'water',
    water: 'river',
    name: 'La Lise',
  });
  town.addArea(
    [
      [-1400, 80],
      [-700, 70],
      [-660, 300],
      [-900, 380],
      [-1350, 330],
    ],
    { landuse: 'forest', name: 'Bois du Château' },
  );
  town.addArea(
    [
      [1180, -520],
      [1900, -600],
      [2000, -150],
      [1500, -70],
      [1160, -120],
    ],
    { landuse: 'forest', name: 'Bois des Granges' },
  );
}

export function addOutskirts(town: TownBuilder): void {
  addBypass(town);
  addCountryRoads(town);
  addLandscape(town);
}
