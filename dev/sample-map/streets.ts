import type { OsmTags } from '../osm/osm-builder.ts';
import type { TownBuilder } from './town-builder.ts';
import type { PlanPosition } from './town-plan.ts';

interface Street {
  name: string;
  junctions: PlanPosition[];
  tags: OsmTags;
}

const COLUMNS_X = [-600, -400, -200, 0, 200, 400, 600];
const NORTH_BANK_Y = [60, 240, 420, 600];
const SOUTH_BANK_Y = [-600, -420, -240, -60];
const ROUNDABOUT: PlanPosition = [0, -420];
const ROUNDABOUT_RADIUS_M = 22;

const MAIN_ROAD = { highway: 'primary', maxspeed: 'FR:urban' };
const TERTIARY_ROAD = { highway: 'tertiary', maxspeed: '50' };
const STREET_PARKING = { 'parking:both': 'lane', 'parking:both:orientation': 'parallel' };

function createRow(y: number, name: string, tags: OsmTags = {}): Street {
  return { name, tags, junctions: COLUMNS_X.map((x) => [x, y]) };
}

function createColumn(x: number, rowsY: number[], name: string, tags: OsmTags = {}): Street {
  return { name, tags, junctions: rowsY.map((y) => [x, y]) };
}

export const STREETS: Street[] = [
  createRow(600, 'Rue des Remparts', STREET_PARKING),
  createRow(420, 'Boulevard de la Liberté', {
    ...MAIN_ROAD,
    ref: 'D 751',
    'name:ru': 'бульвар Свободы',
  }),
  createRow(240, 'Rue du Marché', { ...STREET_PARKING, 'parking:both:fee': 'yes' }),
  createRow(60, 'Quai des Bateliers', TERTIARY_ROAD),
  createRow(-60, 'Quai des Lavandières', TERTIARY_ROAD),
  createRow(-240, 'Rue des Écoles'),
  createRow(-420, 'Avenue de la Gare', { highway: 'secondary', maxspeed: '50' }),
  createRow(-600, 'Rue des Vignes'),
  createColumn(-600, NORTH_BANK_Y, 'Rue du Château'),
  createColumn(-400, NORTH_BANK_Y, 'Rue des Tanneurs', TERTIARY_ROAD),
  createColumn(-200, NORTH_BANK_Y, 'Rue de l’Horloge', { oneway: 'yes' }),
  createColumn(0, NORTH_BANK_Y, 'Avenue de la République', { ...MAIN_ROAD, ref: 'D 12' }),
  createColumn(200, NORTH_BANK_Y.toReversed(), 'Rue Victor Hugo', {
    ...STREET_PARKING,
    oneway: 'yes',
  }),
  createColumn(400, NORTH_BANK_Y, 'Rue Saint-Martin', TERTIARY_ROAD),
  createColumn(600, NORTH_BANK_Y, 'Rue des Jardins', STREET_PARKING),
  createColumn(-600, SOUTH_BANK_Y, 'Rue des Peupliers'),
  createColumn(-400, SOUTH_BANK_Y, 'Rue du Moulin', TERTIARY_ROAD),
  createColumn(-200, SOUTH_BANK_Y, 'Rue Pasteur', STREET_PARKING),
  createColumn(0, SOUTH_BANK_Y, 'Avenue du Berry', { ...MAIN_ROAD, ref: 'D 12' }),
  createColumn(200, SOUTH_BANK_Y, 'Rue des Lilas', { oneway: 'yes' }),
  createColumn(400, SOUTH_BANK_Y, 'Rue de la Fontaine', TERTIARY_ROAD),
  createColumn(600, SOUTH_BANK_Y, 'Rue des Forges'),
];

/** Extra tags for one stretch of a street, by the junctions at its start and end. */
const STRETCH_TAGS: Record<string, OsmTags> = {
  '0,240 0,420': {
    lanes: '4',
    'lanes:forward': '3',
    'lanes:backward': '1',
    'turn:lanes:forward': 'left|through|right',
  },
  '-200,420 0,420': {
    lanes: '3',
    'lanes:forward': '2',
    'lanes:backward': '1',
    'turn:lanes:forward': 'left;through|right',
  },
};

/** A street that meets the roundabout ends on its ring, not at its centre. */
function getStretchEnd(junction: PlanPosition, [otherX, otherY]: PlanPosition): PlanPosition {
  if (junction.join() !== ROUNDABOUT.join()) return junction;
  const [x, y] = junction;
  return [
    x + Math.sign(otherX - x) * ROUNDABOUT_RADIUS_M,
    y + Math.sign(otherY - y) * ROUNDABOUT_RADIUS_M,
  ];
}

function addRoundabout(town: TownBuilder): void {
  const ring = Array.from({ length: 16 }, (_, index): PlanPosition => [
    ROUNDABOUT[0] + ROUNDABOUT_RADIUS_M * Math.cos((index * Math.PI) / 8),
    ROUNDABOUT[1] + ROUNDABOUT_RADIUS_M * Math.sin((index * Math.PI) / 8),
  ]);
  town.addArea(ring, { ...MAIN_ROAD, junction: 'roundabout', name: 'Rond-point de la Gare' });
}

export function addStreets(town: TownBuilder): void {
  town.addNode([0, 420], { highway: 'traffic_signals' });
  for (const position of [
    [-200, -240],
    [0, 240],
    [200, 420],
  ] satisfies PlanPosition[]) {
    town.addNode(position, { highway: 'crossing', crossing: 'uncontrolled' });
  }
  for (const { name, junctions, tags } of STREETS) {
    for (const [index, end] of junctions.slice(1).entries()) {
      const start = junctions[index]!;
      town.addWay([getStretchEnd(start, end), getStretchEnd(end, start)], {
        highway: 'residential',
        maxspeed: '30',
        name,
        ...tags,
        ...STRETCH_TAGS[`${start.join()} ${end.join()}`],
      });
    }
  }
  addRoundabout(town);
  const bridge = { bridge: 'yes', layer: '1' };
  town.addWay(
    [
      [-400, -60],
      [-400, 60],
    ],
    { ...TERTIARY_ROAD, ...bridge, name: 'Pont des Tanneurs' },
  );
  town.addWay(
    [
      [0, -60],
      [0, 60],
    ],
    { ...MAIN_ROAD, ...bridge, name: 'Pont Neuf', ref: 'D 12' },
  );
  town.addWay(
    [
      [400, -60],
      [400, 60],
    ],
    { ...TERTIARY_ROAD, ...bridge, name: 'Pont Saint-Martin' },
  );
}
