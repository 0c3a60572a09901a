import type { SyncRecord } from '@virage/contracts';

import { type RequestTimes, toServerTimeMs } from '../common/device-time.ts';
import type { SyncRecordEntity } from './sync-record.entity.ts';

export type TimedRecord = Pick<SyncRecordEntity, 'collection' | 'id' | 'value' | 'updatedAtMs'>;

interface DeviceTimes extends RequestTimes {
  lastChangeAtMs: number;
}

/**
 * Moves a device's records, oldest first, onto the server's clock. The offset includes the request's
 * latency, which varies, so each time is also kept after the device's previous one.
 */
export function correctClockSkew(records: SyncRecord[], times: DeviceTimes): TimedRecord[] {
  let updatedAtMs = times.lastChangeAtMs;
  return records.map(({ collection, id, value, updatedAt }) => {
    updatedAtMs = Math.max(updatedAtMs + 1, toServerTimeMs(updatedAt, times));
    return {
      collection,
      id,
      updatedAtMs,
      value:
        collection === 'routes' && value
          ? { ...value, startedAt: new Date(toServerTimeMs(value.startedAt, times)).toISOString() }
          : value,
    };
  });
}
