import type { Point } from '@virage/contracts';
import { movePoint } from '@virage/geo';

/** Metres east and north of the town's central bridge, on a plan with straight streets. */
export type PlanPosition = [x: number, y: number];

const TOWN_CENTER: Point = { lat: 47.2, lng: 1.4 };

/** Bends the plan smoothly, which makes the river meander and the streets curve. */
export function getPlanPoint([x, y]: PlanPosition): Point {
  const eastM = x + 28 * Math.sin(y / 260) + 12 * Math.sin(x / 170 + y / 310);
  const northM = y + 55 * Math.sin(x / 380) + 12 * Math.sin(y / 200 + x / 240);
  const { lat, lng } = movePoint(movePoint(TOWN_CENTER, 90, eastM), 0, northM);
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

/** Points of the sample town, Belrive, for tests and the preview. */
export const SAMPLE_LOCATIONS = {
  /** On the D 12, 300 m south of the roundabout. The preview starts here, facing north. */
  southApproach: getPlanPoint([0, -720]),
  roundabout: getPlanPoint([0, -420]),
  centralBridge: getPlanPoint([0, 0]),
  westBridge: getPlanPoint([-400, 0]),
  eastBridge: getPlanPoint([400, 0]),
  /** The D 12 reaches the D 751 here from the south, with three turn lanes. */
  turnLaneJunction: getPlanPoint([0, 420]),
  townHall: getPlanPoint([-100, 270]),
  /** "Pharmacie de la Liberté", on the north side of the D 751. */
  pharmacy: getPlanPoint([287, 437]),
  /** "École du Moulin", on a 30 km/h street. */
  school: getPlanPoint([-300, -265]),
  /** "Résidence des Tilleuls": entrances 1 and 2 face the street to the south, 3 the one to the north. */
  residence: getPlanPoint([300, 320]),
  /** "Halle aux Grains" fills its block from west to east, and has one entrance, on the west. */
  marketHall: getPlanPoint([500, 150]),
  carPark: getPlanPoint([100, 330]),
  /** On the D 751, in a 40 km/h stretch of 200 m. The limit is 70 km/h for 350 m on either side. */
  camera: getPlanPoint([-1050, 420]),
  cameraApproach: getPlanPoint([-1480, 420]),
  cameraExit: getPlanPoint([-620, 420]),
  /** The tolled A 85 is the fastest way between the two villages, and the D 751 the shortest. */
  westVillage: getPlanPoint([-1500, 720]),
  eastVillage: getPlanPoint([1500, 720]),
  /** A 550 m tunnel lies between these two points. */
  tunnelApproach: getPlanPoint([1100, -450]),
  tunnelExit: getPlanPoint([1100, 350]),
  /** A 700 m gravel road joins these two points. The paved way round is 2.9 km. */
  unpavedStart: getPlanPoint([-560, -600]),
  farm: getPlanPoint([-1300, -640]),
} satisfies Record<string, Point>;
