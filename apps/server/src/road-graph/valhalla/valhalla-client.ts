import { availableParallelism } from 'node:os';

import { Logger } from '@nestjs/common';
import PQueue from 'p-queue';

import { ApiException } from '../../common/api-exception.ts';
import { CallTimeoutError, ProcessExitError, ValhallaProcess } from './valhalla-process.ts';

/** One core is left to the server's own thread, which keeps up with about eight search threads. */
const THREAD_COUNT = Math.min(8, Math.max(2, availableParallelism() - 1));
const RETRY_AFTER_S = 2;

/**
 * A call is refused when the queue holds `maxQueueLength` calls of any priority, so the higher
 * priorities still get in while the lower ones are refused.
 */
const QUEUE_POLICIES = {
  refresh: { priority: 0, maxQueueLength: 16 * THREAD_COUNT },
  preview: { priority: 1, maxQueueLength: 32 * THREAD_COUNT },
  reroute: { priority: 2, maxQueueLength: 64 * THREAD_COUNT },
};
export type SearchPriority = keyof typeof QUEUE_POLICIES;

/** Keeps a Valhalla process running, and feeds it from a bounded priority queue. */
export class ValhallaClient {
  private readonly logger = new Logger(ValhallaClient.name);
  private readonly queue = new PQueue({ concurrency: THREAD_COUNT });
  private processStart?: Promise<ValhallaProcess>;
  private readyProcess?: ValhallaProcess;
  private hasStartFailed = false;
  private isClosed = false;

  constructor(private readonly configPath: string) {}

  /** Undefined while no process is ready. */
  get processId(): number | undefined {
    return this.readyProcess?.processId;
  }

  get queueLength(): number {
    return this.queue.size;
  }

  /** Resolves once a process has loaded the graph. Starts one if none is running. */
  ensureProcess(): Promise<ValhallaProcess> {
    this.processStart ??= this.startProcess().catch((error: unknown) => {
      this.processStart = undefined;
      this.hasStartFailed = true;
      throw error;
    });
    return this.processStart;
  }

  /** After a failed start it tries again, because an unready instance gets no route requests. */
  checkReadiness(): boolean {
    if (this.hasStartFailed) this.startInBackground();
    return !this.hasStartFailed;
  }

  async requestRoute(query: object, searchPriority: SearchPriority): Promise<unknown> {
    const { priority, maxQueueLength } = QUEUE_POLICIES[searchPriority];
    if (this.queue.size >= maxQueueLength) {
      throw createUnavailableError(`The route queue is full (${maxQueueLength} searches).`);
    }
    return this.queue.add(() => this.callRoute(query), { priority });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([this.processStart]);
    await this.readyProcess?.kill();
  }

  /** A crash fails every call in flight, and at most one caused it, so each is tried once more. */
  private async callRoute(query: object, canRetry = true): Promise<unknown> {
    try {
      return await (await this.ensureProcess()).callAction('route', query);
    } catch (error) {
      if (!(error instanceof ProcessExitError)) throw error;
      if (canRetry && !(error instanceof CallTimeoutError)) return this.callRoute(query, false);
      throw createUnavailableError(error.message);
    }
  }

  private async startProcess(): Promise<ValhallaProcess> {
    if (this.isClosed) throw new ProcessExitError('The road graph is closed.');
    const child = new ValhallaProcess(this.configPath, THREAD_COUNT);
    try {
      await child.callAction('status', {});
    } catch (error) {
      await child.kill();
      throw error;
    }
    this.readyProcess = child;
    this.hasStartFailed = false;
    // Only a process that became ready restarts by itself, which rules out a crash loop.
    void child.exitStatus.then((exitStatus) => this.restartProcess(exitStatus));
    return child;
  }

  private restartProcess(exitStatus: string): void {
    this.processStart = this.readyProcess = undefined;
    if (this.isClosed) return;
    this.logger.warn({ msg: 'Restarting the Valhalla process', exitStatus });
    this.startInBackground();
  }

  private startInBackground(): void {
    this.ensureProcess().catch((error: unknown) => this.logger.error(error));
  }
}

function createUnavailableError(message: string): ApiException {
  return new ApiException('SERVICE_UNAVAILABLE', message, { retryAfterS: RETRY_AFTER_S });
}
