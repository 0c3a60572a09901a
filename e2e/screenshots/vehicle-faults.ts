import type { Page } from 'playwright-core';

/** Returns a fault for each panel, banner, figure or control that covers the car, if one is drawn. */
export function findVehicleFaults(page: Page, vehicleLabel: string): Promise<string[]> {
  return page
    .getByLabel(vehicleLabel, { exact: true })
    .filter({ visible: true })
    .evaluateAll((vehicles) =>
      vehicles.flatMap((vehicle) => {
        if (vehicle.closest('[aria-hidden=true]') || document.querySelector('[aria-modal]'))
          return [];
        const { left, right, top, bottom } = vehicle.getBoundingClientRect();
        if (left < 0 || top < 0 || right > innerWidth || bottom > innerHeight)
          return ['the car is off the screen'];
        // The icon is round, and its bounding box grows when it is rotated.
        const [x, y] = [(left + right) / 2, (top + bottom) / 2];
        return [
          ...document.querySelectorAll('[role=region], [role=alert], [role=button], [role=img]'),
        ]
          .filter(
            (element) =>
              element !== vehicle &&
              !element.parentElement!.closest('.maplibregl-map, [role=region]'),
          )
          .filter((element) => {
            const box = element.getBoundingClientRect();
            const gapX = Math.max(0, box.left - x, x - box.right);
            const gapY = Math.max(0, box.top - y, y - box.bottom);
            return Math.hypot(gapX, gapY) < vehicle.clientWidth / 2;
          })
          .map((element) => `"${element.ariaLabel ?? element.textContent}" covers the car`);
      }),
    );
}
