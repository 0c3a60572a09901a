import { randomUUID } from 'node:crypto';

import type { Entrance, EntranceState } from '@virage/contracts';

import type { EntranceEditEntity } from './entrance-edit.entity.ts';

const USER_ENTRANCE_ID_PREFIX = 'u';

const labelCollator = new Intl.Collator('en', { numeric: true });

export function createUserEntranceId(): string {
  return USER_ENTRANCE_ID_PREFIX + randomUUID();
}

export function isUserEntranceId(entranceId: string): boolean {
  return entranceId.startsWith(USER_ENTRANCE_ID_PREFIX);
}

export function hasSamePosition(first: EntranceState, second: EntranceState): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

/**
 * Applies `edits`, oldest first, and orders the result by label. An edit sets only the fields that
 * it changed, so that reverting one edit keeps the later edits of other users.
 */
export function replayEdits(
  importedEntrances: Entrance[],
  edits: EntranceEditEntity[],
): Entrance[] {
  const entranceById = new Map(importedEntrances.map((entrance) => [entrance.id, entrance]));
  for (const { entranceId: id, before, after } of edits) {
    const current = entranceById.get(id);
    if (!after) {
      entranceById.delete(id);
    } else if (before && current) {
      const { lat, lng } = hasSamePosition(before, after) ? current : after;
      const { label } = before.label === after.label ? current : after;
      entranceById.set(id, { id, lat, lng, label });
    } else if (!before || !isUserEntranceId(id)) {
      // An edited entrance outlives its node on the map, but not the revert of its addition.
      entranceById.set(id, { id, ...after });
    }
  }
  return [...entranceById.values()].sort(
    ({ label: first = '' }, { label: second = '' }) =>
      Number(!first) - Number(!second) || labelCollator.compare(first, second),
  );
}
