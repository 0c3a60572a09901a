export interface RequestTimes {
  /** On the device's clock, which may be wrong by any amount. */
  sentAtMs: number;
  receivedAtMs: number;
}

/** Moves `deviceTime` onto the server's clock. A time after `sentAtMs` counts as `receivedAtMs`. */
export function toServerTimeMs(
  deviceTime: string,
  { sentAtMs, receivedAtMs }: RequestTimes,
): number {
  return Math.max(0, receivedAtMs - Math.max(0, sentAtMs - Date.parse(deviceTime)));
}
