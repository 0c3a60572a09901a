import type { PositionFix } from '../position-fix.ts';

/** Late fixes that keep pace with the phone's clock for this long come from a clock that was set back. */
const CLOCK_STEP_CONFIRMATION_MS = 1500;

/** The background task may repeat a fix this long after the foreground watcher delivered it. */
const MAX_DELIVERY_JITTER_MS = 5000;

const NOMINAL_FIX_INTERVAL_MS = 1000;

interface Delivery {
  /** Of its newest fix, with the correction. */
  timestampMs: number;
  receivedAtMs: number;
}

export interface FixSequence {
  /** Added to every fix's timestamp, so that timestamps increase across steps of their clock. */
  correctionMs: number;
  lastDelivery?: Delivery;
  /** The first of the consecutive deliveries that were late by about the same amount. */
  lateDelivery?: Delivery;
}

function isFixWellFormed({ lat, lng, timestampMs }: PositionFix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && Number.isFinite(timestampMs);
}

function getDelayMs({ timestampMs, receivedAtMs }: Delivery): number {
  return receivedAtMs - timestampMs;
}

/** Returns the new fixes of a delivery in order, without malformed, duplicate and late ones. */
export function sequenceFixes(
  sequence: FixSequence,
  deliveredFixes: readonly PositionFix[],
  receivedAtMs: number,
): { sequence: FixSequence; fixes: PositionFix[] } {
  const { correctionMs, lastDelivery, lateDelivery } = sequence;
  const sortedFixes = deliveredFixes
    .filter(isFixWellFormed)
    .map((fix) => ({ ...fix, timestampMs: fix.timestampMs + correctionMs }))
    .sort((first, second) => first.timestampMs - second.timestampMs);
  const timestampMs = sortedFixes[sortedFixes.length - 1]?.timestampMs;
  if (timestampMs === undefined || timestampMs === lastDelivery?.timestampMs) {
    return { sequence, fixes: [] };
  }

  const delivery = { timestampMs, receivedAtMs };
  if (!lastDelivery || timestampMs > lastDelivery.timestampMs) {
    const fixes = sortedFixes.filter(
      (fix, index) =>
        fix.timestampMs > (lastDelivery?.timestampMs ?? -Infinity) &&
        fix.timestampMs !== sortedFixes[index - 1]?.timestampMs,
    );
    return { sequence: { correctionMs, lastDelivery: delivery }, fixes };
  }

  if (
    !lateDelivery ||
    Math.abs(getDelayMs(delivery) - getDelayMs(lateDelivery)) > MAX_DELIVERY_JITTER_MS
  ) {
    return { sequence: { ...sequence, lateDelivery: delivery }, fixes: [] };
  }
  const elapsedMs = Math.min(
    receivedAtMs - lateDelivery.receivedAtMs,
    timestampMs - lateDelivery.timestampMs,
  );
  if (elapsedMs < CLOCK_STEP_CONFIRMATION_MS) return { sequence, fixes: [] };

  // The phone's clock may have been set back too, which makes the measured interval negative.
  const intervalMs = Math.max(
    NOMINAL_FIX_INTERVAL_MS,
    lateDelivery.receivedAtMs - lastDelivery.receivedAtMs,
  );
  const stepMs = lastDelivery.timestampMs + intervalMs - lateDelivery.timestampMs;
  return sequenceFixes(
    { correctionMs: correctionMs + stepMs, lastDelivery },
    deliveredFixes,
    receivedAtMs,
  );
}
