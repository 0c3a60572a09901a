import type { Point } from '@virage/contracts';
import { createTranslator } from '@virage/i18n';
import { COLORS } from '@virage/theme';
import type { Locator } from 'playwright-core';

import type { Phone } from './phone.ts';

const ENGLISH = createTranslator('en');

/** Taps Go in an open Route preview, and declines the two questions of a first drive. */
export async function startFirstDrive(phone: Phone, t = ENGLISH): Promise<void> {
  await phone.getButton(t('routePreview.go')).click();
  await phone.getButton(t('common.notNow')).click();
  await phone.getButton(t('guidance.speedSharing.cancel')).click();
}

/** Goes from the Map of a fresh install, through a dropped pin, to Guidance. */
export async function startDriveToPin(phone: Phone, point: Point, t = ENGLISH): Promise<void> {
  await phone.dropPin(point);
  await phone.getButton(t('place.route')).click();
  await startFirstDrive(phone, t);
}

export function getManeuverPanel(phone: Phone, t = ENGLISH): Locator {
  return phone.page.getByRole('region', { name: t('guidance.nextManeuver') });
}

export async function openTripMenu(phone: Phone, t = ENGLISH): Promise<void> {
  await phone.getButton(new RegExp(`^${t('guidance.menu.title')}`)).click();
}

/** Returns whether the map shows every point of the active route from step `stepIndex` on. */
export async function isActiveRouteDrawn({ simulator }: Phone, stepIndex = 1): Promise<boolean> {
  const route = await simulator.getActiveRoute();
  const { trafficFree, trafficSlow, trafficJam } = COLORS.day;
  const drawnPoints = new Set(
    (await simulator.getDrawnPolylines())
      .filter(({ color }) => [trafficFree, trafficSlow, trafficJam].includes(color))
      .flatMap(({ polyline }) => polyline.map(String)),
  );
  return !!route?.polyline
    .slice(route.steps.at(stepIndex)!.polylineIndex)
    .every((point) => drawnPoints.has(String(point)));
}
