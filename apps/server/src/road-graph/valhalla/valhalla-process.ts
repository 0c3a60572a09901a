import { type ChildProcess, fork } from 'node:child_process';
import { extname } from 'node:path';

import type { WorkerRequest, WorkerResponse } from './worker-protocol.ts';

/** A native call cannot be cancelled, so the process of one that takes this long is killed. */
const CALL_TIMEOUT_MS = 25_000;

// The worker has this file's extension: `.js` in a build, and `.ts` where tests run the source.
const MODULE_EXTENSION = extname(import.meta.url);
const WORKER_URL = new URL(`valhalla-worker${MODULE_EXTENSION}`, import.meta.url);
const NODE_ARGUMENTS = MODULE_EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

/** The trip is too long, its regions are unconnected, a location has no edge, or no path exists. */
const NO_PATH_ERROR_CODES = [154, 170, 171, 442];

export class ValhallaError extends Error {
  constructor(
    message: string,
    readonly code?: number,
  ) {
    super(message);
  }

  get isPathMissing(): boolean {
    return NO_PATH_ERROR_CODES.some((code) => code === this.code);
  }
}

export class ProcessExitError extends Error {}

/** The process was killed because of this call. */
export class CallTimeoutError extends ProcessExitError {}

/** One child process with one `Actor`. The binding leaks with each `Actor`, and can abort. */
export class ValhallaProcess {
  /** Resolves with the exit status, or with the reason why the process did not start. */
  readonly exitStatus: Promise<string>;
  private readonly child: ChildProcess;
  private readonly handlersByCallId = new Map<number, (response?: WorkerResponse) => void>();
  private nextCallId = 0;

  constructor(configPath: string, threadCount: number) {
    this.child = fork(WORKER_URL, [configPath], {
      execArgv: NODE_ARGUMENTS,
      // The binding runs its calls on libuv's pool, with one search workspace for each thread.
      env: { ...process.env, UV_THREADPOOL_SIZE: String(threadCount) },
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    this.child.on('message', (response: WorkerResponse) =>
      this.handlersByCallId.get(response.callId)?.(response),
    );
    this.exitStatus = new Promise((resolve) => {
      this.child.once('exit', (code, signal) => resolve(String(signal ?? code)));
      this.child.on('error', (error) => resolve(error.message));
    });
    void this.exitStatus.then(() => this.handlersByCallId.forEach((handle) => handle()));
  }

  get processId(): number | undefined {
    return this.child.pid;
  }

  /** Throws `ProcessExitError` if the process ends before it answers. */
  async callAction(action: WorkerRequest['action'], query: object): Promise<unknown> {
    const request: WorkerRequest = { callId: this.nextCallId++, action, query };
    let hasTimedOut = false;
    const timeout = setTimeout(() => {
      hasTimedOut = true;
      void this.kill();
    }, CALL_TIMEOUT_MS);
    const response = await new Promise<WorkerResponse | undefined>((resolve) => {
      this.handlersByCallId.set(request.callId, resolve);
      this.child.send(request, (error) => error && resolve(undefined));
    });
    clearTimeout(timeout);
    this.handlersByCallId.delete(request.callId);
    if (hasTimedOut)
      throw new CallTimeoutError(`Valhalla did not answer in ${CALL_TIMEOUT_MS} ms.`);
    if (!response) {
      throw new ProcessExitError(`The Valhalla process ended with status ${await this.kill()}.`);
    }
    if ('error' in response) throw new ValhallaError(response.error.message, response.error.code);
    return response.result;
  }

  kill(): Promise<string> {
    this.child.kill('SIGKILL');
    return this.exitStatus;
  }
}
