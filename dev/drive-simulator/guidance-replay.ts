import type { Language, Route } from '@virage/contracts';
import { toPoint } from '@virage/geo';
import {
  getGuidanceView,
  type GuidanceEffect,
  type GuidanceInput,
  type GuidanceView,
  INITIAL_GUIDANCE_STATE,
  type Trip,
  updateGuidanceState,
} from '@virage/guidance';
import { formatAnnouncement } from '@virage/i18n';

import { type DriveOptions, simulateDrive, type UntimedFix } from './simulate-drive.ts';

/** An effect, with the time and the car's true offset at which the engine produced it. */
type RecordedEffect = GuidanceEffect & { timeMs: number; offsetM: number };

/** Runs the guidance engine on a simulated clock, and records its effects. */
export class GuidanceReplay {
  state = INITIAL_GUIDANCE_STATE;
  timeMs = Date.parse('2026-06-15T10:00:00Z');
  /** Where the simulated car really is on the route that it last drove along. */
  offsetM = 0;
  effects: RecordedEffect[] = [];

  get view(): GuidanceView {
    return getGuidanceView(this.state);
  }

  sendEvent(event: GuidanceInput): void {
    const { timeMs, offsetM } = this;
    const { state, effects } = updateGuidanceState(this.state, { ...event, timestampMs: timeMs });
    this.state = state;
    for (const effect of effects) this.effects.push({ ...effect, timeMs, offsetM });
  }

  /** Lets one second pass, then delivers `fix`. */
  sendFix(fix: UntimedFix): void {
    this.timeMs += 1000;
    this.sendEvent({ type: 'fixes_received', fixes: [{ ...fix, timestampMs: this.timeMs }] });
  }

  /** Lets time pass with a tick every second, and no fix. */
  advanceTime(durationS: number): void {
    for (let second = 0; second < durationS; second++) {
      this.timeMs += 1000;
      this.sendEvent({ type: 'tick' });
    }
  }

  /** Starts guidance with the car standing at the start of `route`. */
  startDrive(route: Route, tripFields: Partial<Trip> = {}, alternatives: Route[] = []): this {
    const origin = toPoint(route.polyline[0]!);
    const trip = {
      id: `trip-${this.timeMs}`,
      startedAtMs: this.timeMs,
      origin,
      destination: { ...route.destination, name: 'Destination' },
      stops: [],
      avoidTolls: false,
      avoidUnpaved: false,
      rejectedParkingIds: [],
      parkingLoopEdgeIds: [],
      ...tripFields,
    };
    this.offsetM = 0;
    this.sendFix({ ...origin, accuracyM: 5, speedKmh: 0 });
    this.sendEvent({ type: 'drive_started', trip, route, alternatives });
    return this;
  }

  /** Drives along the active route from `offsetM`. `changeFix` alters each fix before delivery. */
  driveRoute(options: DriveOptions = {}, changeFix = (fix: UntimedFix) => fix): this {
    const route = this.state.drive!.path.route;
    for (const { fix, offsetM } of simulateDrive(route, {
      fromOffsetM: this.offsetM,
      ...options,
    })) {
      this.offsetM = offsetM;
      this.sendFix(changeFix(fix));
    }
    return this;
  }

  getEffects<Type extends GuidanceEffect['type']>(type: Type) {
    return this.effects.filter(
      (effect): effect is RecordedEffect & { type: Type } => effect.type === type,
    );
  }

  getTranscript(language: Language = 'en'): string[] {
    return this.getEffects('speak').map(({ announcement }) =>
      formatAnnouncement(announcement, 'km', language),
    );
  }
}
