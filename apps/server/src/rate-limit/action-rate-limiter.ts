import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';

import { ApiException } from '../common/api-exception.ts';
import { Clock } from '../common/clock.ts';
import { RetentionService } from '../retention/retention.service.ts';

export interface ActionLimit {
  maxCount: number;
  windowS: number;
}

/** Sliding-window limits in MySQL, which hold across restarts, instances and parallel requests. */
@Injectable()
export class ActionRateLimiter {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    retention: RetentionService,
  ) {
    retention.addRule({ table: 'action_logs', column: 'expires_at', retentionS: 0 });
  }

  /**
   * Runs an action outside the database, and counts it unless it fails. It is recorded first, so
   * that parallel calls cannot exceed `limits`, and no lock is held while it runs.
   */
  async runAction(
    actionKey: string,
    limits: ActionLimit[],
    action: () => Promise<void>,
  ): Promise<void> {
    const timeMs = await this.recordAction(actionKey, limits);
    try {
      await action();
    } catch (error) {
      await this.dataSource.transaction(async (transaction) => {
        const timesMs = await this.lockActionTimes(actionKey, transaction);
        const failedIndex = timesMs.indexOf(timeMs);
        await transaction.query('UPDATE action_logs SET times_ms = ? WHERE action_key = ?', [
          JSON.stringify(timesMs.filter((_, index) => index !== failedIndex)),
          actionKey,
        ]);
      });
      throw error;
    }
  }

  /**
   * Records one action under `actionKey` and returns its time, or throws `RATE_LIMITED` with
   * `retryAfterS`. With `transaction`, the key stays locked until it ends, and a rollback discards
   * the action.
   */
  async recordAction(
    actionKey: string,
    limits: ActionLimit[],
    transaction?: EntityManager,
  ): Promise<number> {
    if (!transaction) {
      return this.dataSource.transaction((manager) =>
        this.recordAction(actionKey, limits, manager),
      );
    }
    const timesMs = await this.lockActionTimes(actionKey, transaction);
    const nowMs = this.clock.getTimeMs();
    const allowedAtMs = Math.max(
      ...limits.map(
        ({ maxCount, windowS }) => (timesMs.at(-maxCount) ?? -Infinity) + windowS * 1000,
      ),
    );
    if (allowedAtMs > nowMs) {
      const retryAfterS = Math.ceil((allowedAtMs - nowMs) / 1000);
      throw new ApiException('RATE_LIMITED', `Rate limit reached; retry in ${retryAfterS} s.`, {
        retryAfterS,
      });
    }
    const longestWindowMs = Math.max(...limits.map(({ windowS }) => windowS)) * 1000;
    const recentTimesMs = [...timesMs.filter((timeMs) => timeMs > nowMs - longestWindowMs), nowMs];
    await transaction.query(
      'UPDATE action_logs SET times_ms = ?, expires_at = ? WHERE action_key = ?',
      [JSON.stringify(recentTimesMs), new Date(nowMs + longestWindowMs), actionKey],
    );
    return nowMs;
  }

  private async lockActionTimes(actionKey: string, transaction: EntityManager): Promise<number[]> {
    // The upsert takes the row lock. A locking read of a missing row would take a gap lock and deadlock.
    await transaction.query(
      `INSERT INTO action_logs VALUES (?, '[]', ?) ON DUPLICATE KEY UPDATE action_key = action_key`,
      [actionKey, this.clock.getDate()],
    );
    const [row] = await transaction.query<[{ times_ms: string }]>(
      'SELECT times_ms FROM action_logs WHERE action_key = ? FOR UPDATE',
      [actionKey],
    );
    return JSON.parse(row.times_ms) as number[];
  }
}
