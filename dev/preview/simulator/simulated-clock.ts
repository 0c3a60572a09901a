import type { Clock } from '@virage/mobile/src/ports/device.ts';

interface Timer {
  dueAtMs: number;
  intervalMs?: number;
  callback: () => void;
}

/** Time passes only through `advanceTime`, so that a drive can run faster than real time. */
export class SimulatedClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private timeMs: number) {}

  getTimeMs = () => this.timeMs;

  startTimeout = (callback: () => void, delayMs: number) =>
    this.addTimer({ dueAtMs: this.timeMs + delayMs, callback });

  startInterval = (callback: () => void, intervalMs: number) =>
    this.addTimer({ dueAtMs: this.timeMs + intervalMs, intervalMs, callback });

  advanceTime(durationMs: number): void {
    const endMs = this.timeMs + durationMs;
    for (let timer = this.findDueTimer(endMs); timer; timer = this.findDueTimer(endMs)) {
      this.timeMs = Math.max(this.timeMs, timer.dueAtMs);
      if (timer.intervalMs === undefined) this.timers.delete(timer);
      else timer.dueAtMs += timer.intervalMs;
      timer.callback();
    }
    this.timeMs = endMs;
  }

  private addTimer(timer: Timer) {
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  private findDueTimer(endMs: number): Timer | undefined {
    return [...this.timers]
      .filter(({ dueAtMs }) => dueAtMs <= endMs)
      .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }
}
