import PQueue from 'p-queue';

import type { Clock } from '../common/clock.ts';

/** Covers the time that a write takes to commit, and the difference between instances' clocks. */
const OVERLAP_MS = 10_000;

/**
 * Follows a table by its update time. `readChanges` gets no `since` on the first call. It sees a row
 * several times, and must be idempotent.
 */
export class ChangePoller {
  private readonly queue = new PQueue({ concurrency: 1 });
  private since?: Date;

  constructor(
    private readonly clock: Clock,
    private readonly readChanges: (since?: Date) => Promise<void>,
  ) {}

  /** Calls that arrive during a read share the one read that follows it. */
  async pollChanges(): Promise<void> {
    if (this.queue.size > 0) return this.queue.onIdle();
    await this.queue.add(async () => {
      const startTimeMs = this.clock.getTimeMs();
      await this.readChanges(this.since);
      this.since = new Date(startTimeMs - OVERLAP_MS);
    });
  }
}
