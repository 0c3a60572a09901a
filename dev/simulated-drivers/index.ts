import { setTimeout } from 'node:timers/promises';

import type { Point } from '@virage/contracts';

import type { ServerClient } from '../server-client.ts';
import { STEP_DURATION_S, TrafficSimulation } from './traffic-simulation.ts';

/**
 * Runs simulated drivers around `origin` until the returned function is called. They use only the
 * public API, of a server that has `TRUST_PROXY=loopback`.
 */
export function startSimulatedDrivers({
  client,
  origin,
}: {
  client: ServerClient;
  origin: Point;
}): () => void {
  let isRunning = true;

  async function runSimulation(): Promise<void> {
    let simulation: TrafficSimulation | undefined;
    while (isRunning) {
      try {
        simulation ??= await TrafficSimulation.create(client, origin);
        await simulation.runStep();
      } catch (error) {
        if (isRunning) console.warn(`Simulated drivers skipped a step: ${String(error)}`);
      }
      await setTimeout(STEP_DURATION_S * 1000, undefined, { ref: false });
    }
  }

  void runSimulation();
  return () => {
    isRunning = false;
  };
}
