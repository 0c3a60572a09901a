import { ARRIVAL_RADIUS_M, type Language, type Point } from '@virage/contracts';
import { getDistanceM, toPoint } from '@virage/geo';
import { createTranslator } from '@virage/i18n';
import { expect } from 'vitest';

import { getManeuverPanel, isActiveRouteDrawn, startDriveToPin } from './driving.ts';
import type { Phone } from './phone.ts';

/** Drives from a dropped pin to arrival, misses the first turn on the way, and asserts each stage. */
export async function verifyDriveWithMissedTurn(
  phone: Phone,
  destination: Point,
  language: Language,
): Promise<void> {
  const { simulator } = phone;
  const t = createTranslator(language);
  await startDriveToPin(phone, destination, t);
  const firstRoute = (await simulator.getActiveRoute())!;
  await expect.poll(() => isActiveRouteDrawn(phone)).toBe(true);
  expect((await simulator.getDeviceOutput()).keepAwakeLockCount).toBe(1);

  await simulator.missNextTurn();
  await simulator.driveRoute({ speedKmh: 45 });

  await getManeuverPanel(phone, t).getByText(t('guidance.arrival.title')).waitFor();
  expect(await simulator.getSessionStates()).toEqual([
    'idle',
    'previewing',
    'guiding',
    'rerouting',
    'guiding',
    'arrived',
  ]);
  const routeEnd = toPoint(firstRoute.polyline.at(-1)!);
  expect(getDistanceM(await simulator.getPosition(), routeEnd)).toBeLessThan(ARRIVAL_RADIUS_M);

  await phone.getButton(t('common.done')).click();
  await phone.getButton(t('map.searchPrompt')).waitFor();
  const { spokenPrompts } = await simulator.getDeviceOutput();
  expect(spokenPrompts.length).toBeGreaterThanOrEqual(4);
  expect(new Set(spokenPrompts.map((prompt) => prompt.language))).toEqual(new Set([language]));
  await expect.poll(async () => (await simulator.getDeviceOutput()).keepAwakeLockCount).toBe(0);
}
