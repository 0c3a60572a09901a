import type { SyncRecord } from '@virage/contracts';

import type { SyncRecordEntity } from './sync-record.entity.ts';

export type TimedRecord = Pick<SyncRecordEntity, 'collection' | 'id' | 'value' | 'updatedAtMs'>;

interface DeviceTimes {
  sentAtMs: number;
  receivedAtMs: number;
  lastChangeAtMs: number;
}

/**
 * Moves a device's records, oldest first, onto the server's clock. The offset includes the request's
 * latency, which varies, so each time is also kept after the device's previous one.
 */
export function correctClockSkew(
  records: SyncRecord[],
  { sentAtMs, receivedAtMs, lastChangeAtMs }: DeviceTimes,
): TimedRecord[] {
  const toServerTimeMs = (deviceTime: string) =>
    Math.max(0, receivedAtMs - Math.max(0, sentAtMs - Date.parse(deviceTime)));
  let updatedAtMs = lastChangeAtMs;
  return records.map(({ collection, id, value, updatedAt }) => {
    updatedAtMs = Math.max(updatedAtMs + 1, toServerTimeMs(updatedAt));
    return {
      collection,
      id,
      updatedAtMs,
      value:
        collection === 'routes' && value
          ? { ...value, startedAt: new Date(toServerTimeMs(value.startedAt)).toISOString() }
          : value,
    };
  });
}
