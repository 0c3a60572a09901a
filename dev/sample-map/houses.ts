import type { OsmTags } from '../osm/osm-builder.ts';
import { LANDMARK_BLOCK_CENTERS } from './landmarks.ts';
import { STREETS } from './streets.ts';
import type { TownBuilder } from './town-builder.ts';
import type { PlanPosition } from './town-plan.ts';

const SETBACK_M = 10;
const CORNER_CLEARANCE_M = 36;
const FRONTAGE_M = 21;

const SHOP_HOURS = 'Mo-Sa 09:00-19:30';

/** Each business is in the house nearest its position. */
const BUSINESSES: [PlanPosition, OsmTags][] = [
  [[287, 437], { amenity: 'pharmacy', name: 'Pharmacie de la Liberté', opening_hours: SHOP_HOURS }],
  [
    [-17, -150],
    {
      amenity: 'pharmacy',
      name: 'Pharmacie du Pont',
      opening_hours: 'Mo-Fr 08:30-12:30,14:00-19:00; Sa 09:00-12:00; PH off',
    },
  ],
  [[-310, -403], { amenity: 'pharmacy', name: 'Pharmacie de la Gare', opening_hours: '24/7' }],
  [[17, -540], { amenity: 'fuel', name: 'Station du Berry', opening_hours: '24/7' }],
  [
    [540, 403],
    { amenity: 'fuel', name: 'Relais de la Liberté', opening_hours: 'Mo-Su 06:00-22:00' },
  ],
  [
    [-90, 77],
    {
      amenity: 'restaurant',
      name: 'La Guinguette',
      opening_hours: 'Tu-Su 12:00-14:30,19:00-23:00',
    },
  ],
  [
    [17, 150],
    { amenity: 'cafe', name: 'Café de la République', opening_hours: 'Mo-Su 07:00-20:00' },
  ],
  [
    [90, -437],
    {
      amenity: 'fast_food',
      name: 'Crêperie du Rond-point',
      opening_hours: 'midi et soir, sauf le lundi',
    },
  ],
  [
    [-60, 223],
    { shop: 'bakery', name: 'Boulangerie du Marché', opening_hours: 'Tu-Su 06:30-19:00' },
  ],
  [[-100, -437], { tourism: 'hotel', name: 'Hôtel de la Gare' }],
  [[290, 77], { tourism: 'hotel', name: 'Auberge des Bateliers' }],
  [
    [583, -330],
    { shop: 'car_repair', name: 'Garage des Forges', opening_hours: 'Mo-Fr 08:00-18:00' },
  ],
  [[-520, 437], { shop: 'tyres', name: 'Belrive Pneus', opening_hours: SHOP_HOURS }],
  [[310, -403], { shop: 'supermarket', name: 'Supermarché des Lilas', opening_hours: SHOP_HOURS }],
  [[-217, 150], { amenity: 'bank', name: 'Banque de la Lise' }],
];

/** Lines both sides of every street with numbered houses, each with its entrance on the street. */
export function addHouses(town: TownBuilder): void {
  const houses: { center: PlanPosition; address: OsmTags }[] = [];

  for (const { name, junctions } of STREETS) {
    let plotIndex = 0;
    for (const [junctionIndex, [endX, endY]] of junctions.slice(1).entries()) {
      const [startX, startY] = junctions[junctionIndex]!;
      const lengthM = Math.hypot(endX - startX, endY - startY);
      const getPosition = (alongM: number, rightM: number): PlanPosition => [
        startX + ((endX - startX) * alongM + (endY - startY) * rightM) / lengthM,
        startY + ((endY - startY) * alongM - (endX - startX) * rightM) / lengthM,
      ];

      for (
        let fromM = CORNER_CLEARANCE_M;
        fromM + FRONTAGE_M <= lengthM - CORNER_CLEARANCE_M;
        fromM += FRONTAGE_M
      ) {
        plotIndex++;
        for (const side of [-1, 1]) {
          const houseNumber = plotIndex * 2 - (side < 0 ? 1 : 0);
          const toM = fromM + FRONTAGE_M - 2 - (houseNumber % 3) * 2;
          const middleM = (fromM + toM) / 2;
          const frontM = side * SETBACK_M;
          const backM = side * (SETBACK_M + 13 + ((houseNumber * 7) % 11));
          const center = getPosition(middleM, (frontM + backM) / 2);
          if (
            LANDMARK_BLOCK_CENTERS.some(
              ([x, y]) => Math.abs(center[0] - x) < 100 && Math.abs(center[1] - y) < 90,
            ) ||
            Math.abs(center[1]) < 60
          )
            continue;

          const address = {
            'addr:housenumber': String(houseNumber),
            'addr:street': name,
            'addr:postcode': '41990',
          };
          const entrance = getPosition(middleM, frontM);
          town.addNode(entrance, { entrance: 'main' });
          town.addArea(
            [
              getPosition(fromM, frontM),
              entrance,
              getPosition(toM, frontM),
              getPosition(toM, backM),
              getPosition(fromM, backM),
            ],
            { building: 'yes', ...address },
          );
          houses.push({ center, address });
        }
      }
    }
  }

  for (const [[x, y], tags] of BUSINESSES) {
    const getDistanceM = ({ center }: (typeof houses)[number]) =>
      Math.hypot(center[0] - x, center[1] - y);
    const house = houses.reduce((nearest, candidate) =>
      getDistanceM(candidate) < getDistanceM(nearest) ? candidate : nearest,
    );
    town.addNode(house.center, { ...tags, ...house.address });
  }
}
