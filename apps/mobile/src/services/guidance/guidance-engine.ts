import {
  type GuidanceEffect,
  type GuidanceInput,
  type GuidanceState,
  INITIAL_GUIDANCE_STATE,
  updateGuidanceState,
} from '@virage/guidance';

import type { Clock } from '../../ports/device.ts';

export interface EngineUpdate {
  state: GuidanceState;
  previousState: GuidanceState;
  effects: GuidanceEffect[];
}

export interface GuidanceEngine {
  getState(): GuidanceState;
  sendEvent(event: GuidanceInput): void;
  /** Listeners last as long as the app. */
  addListener(listener: (update: EngineUpdate) => void): void;
}

/** Holds the state machine's state, and gives its events their time. */
export function createGuidanceEngine(clock: Clock): GuidanceEngine {
  let state = INITIAL_GUIDANCE_STATE;
  const listeners: ((update: EngineUpdate) => void)[] = [];
  const pendingEvents: GuidanceInput[] = [];
  let isProcessing = false;

  function processEvent(event: GuidanceInput): void {
    const previousState = state;
    const update = updateGuidanceState(state, { ...event, timestampMs: clock.getTimeMs() });
    state = update.state;
    for (const listener of listeners) listener({ ...update, previousState });
  }

  return {
    getState: () => state,
    addListener: (listener) => void listeners.push(listener),
    // An event that a listener causes waits until every listener has seen the current update.
    sendEvent(event) {
      pendingEvents.push(event);
      if (isProcessing) return;
      isProcessing = true;
      try {
        while (pendingEvents.length > 0) processEvent(pendingEvents.shift()!);
      } finally {
        isProcessing = false;
      }
    },
  };
}
