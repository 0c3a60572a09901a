import type { Point } from '@virage/contracts';

import { selectTripSummary } from '../../store/guidance-slice.ts';
import { selectRouteHistory } from '../../store/history-slice.ts';
import { observeState } from '../../store/observe-state.ts';
import { selectLanguage } from '../../store/settings-slice.ts';
import type { ServiceContext } from '../service-context.ts';
import { commitEdits, toStoredTarget, toStoredText } from '../sync/records.ts';

/** Adds each completed or abandoned drive to the route history. */
export function recordDrives(context: ServiceContext): void {
  const { store, api } = context;
  const findItem = (itemId: string) =>
    selectRouteHistory(store.getState()).find(({ id }) => id === itemId);

  /** The drive is recorded first, so that it is kept when the phone is offline. */
  async function addOriginName(id: string, origin: Point): Promise<void> {
    const place = await api.search
      .reverseGeocode({ ...origin, language: selectLanguage(store.getState()) })
      .catch(() => undefined);
    const item = findItem(id);
    if (!place || !item) return;
    commitEdits(context, [
      {
        collection: 'routes',
        id,
        value: { ...item, origin: { ...origin, name: toStoredText(place.name) } },
      },
    ]);
  }

  observeState(store, selectTripSummary, (summary) => {
    if (!summary) return;
    const { id, completed } = summary;
    const origin = { lat: summary.origin.lat, lng: summary.origin.lng };
    const originName = findItem(id)?.origin.name ?? '';
    const value = {
      origin: { ...origin, name: originName },
      destination: toStoredTarget(summary.destination),
      distanceM: Math.round(summary.distanceM),
      durationS: Math.max(0, Math.round(summary.durationS)),
      startedAt: new Date(summary.startedAtMs).toISOString(),
      completed,
    };
    commitEdits(context, [{ collection: 'routes', id, value }]);
    if (!originName) void addOriginName(id, origin);
  });
}
