import { type DriveState, isOnRoute, type RouteTracking } from '../guidance-state.ts';
import { KMH_PER_MPS } from '../positioning/velocity.ts';
import { findRange } from '../route/measured-route.ts';

/** Fixes come once a second, so a shorter gap is only a late fix. */
const MIN_ESTIMATION_GAP_MS = 2500;
export const SIGNAL_LOSS_TIMEOUT_MS = 10_000;

/** The last fix may be this far before the portal, and a receiver needs this much open sky. */
const TUNNEL_APPROACH_M = 100;

/** A car that crawled into a tunnel does not crawl all the way through it. */
const MIN_TUNNEL_SPEED_KMH = 20;

/**
 * Advances the car through a mapped tunnel at the speed with which it entered, as far as the far
 * portal. Returns undefined where the car is not in a tunnel.
 */
export function estimateTunnelProgress(state: DriveState): RouteTracking | undefined {
  const { path, tracking } = state.drive;
  if (!isOnRoute(tracking)) return undefined;
  const entrySpeedKmh = state.positioning.vehicle?.speedKmh ?? 0;
  const approachM = entrySpeedKmh > 0 ? TUNNEL_APPROACH_M : 0;
  const tunnel = findRange(path.line, path.route.tunnels, tracking.offsetM, approachM);
  if (!tunnel) return undefined;

  const elapsedMs = state.timeMs - tracking.updatedAtMs;
  if (tracking.status === 'matched' && elapsedMs < MIN_ESTIMATION_GAP_MS) return tracking;
  const speedMps = Math.max(entrySpeedKmh, MIN_TUNNEL_SPEED_KMH) / KMH_PER_MPS;
  return {
    offsetM: Math.min(
      tracking.offsetM + (speedMps * Math.max(0, elapsedMs)) / 1000,
      path.line.offsetsM[tunnel.toIdx]!,
    ),
    status: 'estimated',
    updatedAtMs: state.timeMs,
  };
}

/** Marks the offset as unknown once no fix or estimate has confirmed it for a while. */
export function expireTracking(tracking: RouteTracking, timeMs: number): RouteTracking {
  if (tracking.status === 'unknown' || timeMs - tracking.updatedAtMs <= SIGNAL_LOSS_TIMEOUT_MS) {
    return tracking;
  }
  return { ...tracking, status: 'unknown', unknownSinceMs: tracking.updatedAtMs };
}
