import {
  type AnnouncedZoneKind,
  type RouteDangerZone,
  SPEED_ALERT_INTERVAL_S,
} from '@virage/contracts';

import { createSpeakEffect, type GuidanceEffect } from '../guidance-events.ts';
import type { GuidanceState } from '../guidance-state.ts';
import { STANDSTILL_SPEED_KMH } from '../positioning/velocity.ts';
import { findFirstIndex } from '../route/binary-search.ts';
import { findRange, type MeasuredPath } from '../route/measured-route.ts';

/** Central Moscow has a camera every few hundred metres. */
const CAMERA_ANNOUNCEMENT_INTERVAL_MS = 90_000;

const ALERT_LIFETIME_S = 8;

/** Among overlapping zones with one limit, the earliest kind in this list is shown and spoken. */
const ZONE_KIND_ORDER = ['camera', 'school', 'curve', 'crossing'];

interface SpeedAlert {
  /** Absent for an alert against the road's own limit. */
  zone?: RouteDangerZone;
  speedLimitKmh: number;
  timeMs: number;
}

export interface SpeedAlerts {
  /** The zone that the car is in. */
  zone?: RouteDangerZone;
  /** The lowest posted or legal limit that applies. Never an estimated one. */
  speedLimitKmh?: number;
  isSpeeding: boolean;
  /** The alerts of the last repeat interval. */
  recentAlerts: SpeedAlert[];
  announcedCamera?: { zoneId: string; timeMs: number };
}

function findStrictestZone(path: MeasuredPath, offsetM: number): RouteDangerZone | undefined {
  const zones = path.route.dangerZones;
  const fromOffsetM = offsetM - path.maxZoneRadiusM;
  let strictestZone: RouteDangerZone | undefined;
  for (
    let index = findFirstIndex(zones, (zone) => zone.offsetM >= fromOffsetM);
    index < zones.length && zones[index]!.offsetM <= offsetM + path.maxZoneRadiusM;
    index++
  ) {
    const zone = zones[index]!;
    if (Math.abs(zone.offsetM - offsetM) > zone.radiusM) continue;
    if (!strictestZone || compareZones(zone, strictestZone) < 0) strictestZone = zone;
  }
  return strictestZone;
}

function compareZones(first: RouteDangerZone, second: RouteDangerZone): number {
  return (
    first.speedLimitKmh - second.speedLimitKmh ||
    ZONE_KIND_ORDER.indexOf(first.kind) - ZONE_KIND_ORDER.indexOf(second.kind)
  );
}

function getAnnouncedKind(zone: RouteDangerZone): AnnouncedZoneKind {
  return zone.isKindConcealed ? 'concealed' : zone.kind;
}

/**
 * Within the repeat interval of an earlier alert, only a new reason to slow down is spoken: a zone
 * of another kind or with a lower limit. Crossings are too frequent to count as one.
 */
function isRepetition({ zone, speedLimitKmh }: SpeedAlert, earlierAlert: SpeedAlert): boolean {
  if (!zone || zone.kind === 'crossing' || zone.id === earlierAlert.zone?.id) return true;
  return zone.kind === earlierAlert.zone?.kind && speedLimitKmh >= earlierAlert.speedLimitKmh;
}

function getKnownLimitKmh(path: MeasuredPath, offsetM: number, zone?: RouteDangerZone) {
  const range = findRange(path.line, path.route.speedLimits, offsetM);
  const limitKmh = Math.min(
    range && range.source !== 'estimated' ? range.speedLimitKmh : Infinity,
    zone && zone.speedLimitSource !== 'estimated' ? zone.speedLimitKmh : Infinity,
  );
  return limitKmh === Infinity ? undefined : limitKmh;
}

export function updateSpeedAlerts(
  state: GuidanceState,
  path: MeasuredPath,
  offsetM: number,
  effects: GuidanceEffect[],
): SpeedAlerts {
  const { positioning, timeMs } = state;
  const zone = findStrictestZone(path, offsetM);
  const speedLimitKmh = getKnownLimitKmh(path, offsetM, zone);
  // A guessed limit is good enough to warn inside a zone, but the warning does not quote it.
  const alertLimitKmh = speedLimitKmh ?? zone?.speedLimitKmh ?? Infinity;
  const isSpeedKnown = !positioning.isSignalWeak && state.drive?.tracking.status !== 'estimated';
  const speedKmh = isSpeedKnown ? Math.round(positioning.vehicle?.speedKmh ?? 0) : 0;
  const isSpeeding = speedKmh > alertLimitKmh + state.conditions.speedToleranceKmh;

  const recentAlerts = state.speedAlerts.recentAlerts.filter(
    (alert) => timeMs - alert.timeMs <= SPEED_ALERT_INTERVAL_S * 1000,
  );
  const alert = { zone, speedLimitKmh: alertLimitKmh, timeMs };
  const isAlertDue = isSpeeding && !recentAlerts.some((earlier) => isRepetition(alert, earlier));
  if (isAlertDue) {
    recentAlerts.push(alert);
    const zoneKind = zone && getAnnouncedKind(zone);
    const announcement = { kind: 'speed_alert', zoneKind, speedLimitKmh } as const;
    effects.push(createSpeakEffect(announcement, timeMs, ALERT_LIFETIME_S));
  }

  let { announcedCamera } = state.speedAlerts;
  const isCameraDue =
    zone?.kind === 'camera' &&
    zone.offsetM > offsetM &&
    speedKmh >= STANDSTILL_SPEED_KMH &&
    zone.id !== announcedCamera?.zoneId &&
    timeMs - (announcedCamera?.timeMs ?? -Infinity) >= CAMERA_ANNOUNCEMENT_INTERVAL_MS;
  if (isCameraDue) {
    announcedCamera = { zoneId: zone.id, timeMs };
    if (!isSpeeding) {
      const zoneKind = getAnnouncedKind(zone);
      const announcement = { kind: 'danger_zone', zoneKind, speedLimitKmh } as const;
      effects.push(createSpeakEffect(announcement, timeMs, ALERT_LIFETIME_S));
    }
  }
  return { zone, speedLimitKmh, isSpeeding, recentAlerts, announcedCamera };
}
