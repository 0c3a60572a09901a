// The entry point of the Valhalla child process. Its argument is the path of the configuration file.
import { Actor } from '@valhallajs/valhallajs';

import type { WorkerRequest, WorkerResponse } from './worker-protocol.ts';

const actor = await Actor.fromConfigFile(process.argv[2]!);

async function runRequest({ callId, action, query }: WorkerRequest): Promise<WorkerResponse> {
  try {
    return { callId, result: await actor[action](query) };
  } catch (error) {
    const { code, message } = error as Error & { code?: number };
    return { callId, error: { code, message } };
  }
}

process.on('message', (request: WorkerRequest) => {
  void runRequest(request).then((response) => process.send!(response));
});

// A terminal or a service manager signals the whole process group. The server still has requests to
// finish then, so this process ends only with the server. `process.exit` would wait for native calls.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
