import type { GuidanceState } from './guidance-state.ts';

/**
 * Sets the state's time. When the phone's clock has been set back, running intervals move with it;
 * otherwise reroutes, refreshes and speed alerts would wait for the clock to catch up.
 */
export function setStateTime(state: GuidanceState, timeMs: number): GuidanceState {
  const stepMs = timeMs - state.timeMs;
  if (stepMs >= 0) return { ...state, timeMs };

  function shiftTimes<Key extends string, Value extends { [key in Key]?: number } | undefined>(
    value: Value,
    ...keys: Key[]
  ): Value {
    if (!value) return value;
    const entries = keys.flatMap((key) => {
      const oldTimeMs = value[key];
      return oldTimeMs === undefined ? [] : [[key, oldTimeMs + stepMs] as const];
    });
    return { ...value, ...Object.fromEntries(entries) };
  }

  const { drive, freeDrive, speedAlerts, incidentWarnings } = state;
  return {
    ...state,
    timeMs,
    drive: drive && {
      ...shiftTimes(
        drive,
        'refreshedAtMs',
        'earlyRefreshAtMs',
        'nextRerouteAtMs',
        'turnAroundAnnouncedAtMs',
      ),
      tracking: shiftTimes(
        drive.tracking,
        'updatedAtMs',
        'offRouteSinceMs',
        'rejoinSinceMs',
        'unknownSinceMs',
      ),
      prompts: shiftTimes(drive.prompts, 'timeMs'),
      probes: shiftTimes(drive.probes, 'startedAtMs'),
    },
    freeDrive: shiftTimes(freeDrive, 'lastMovedAtMs', 'nextRequestAtMs'),
    speedAlerts: {
      ...speedAlerts,
      recentAlerts: speedAlerts.recentAlerts.map((alert) => shiftTimes(alert, 'timeMs')),
      announcedCamera: shiftTimes(speedAlerts.announcedCamera, 'timeMs'),
    },
    incidentWarnings: {
      ...incidentWarnings,
      passed: shiftTimes(incidentWarnings.passed, 'expiresAtMs'),
    },
  };
}
