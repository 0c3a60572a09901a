import { execa } from 'execa';
import getPort from 'get-port';

/** Starts `redis-server` from PATH on loopback, without persistence. */
export async function startRedisServer(port?: number) {
  port ??= await getPort({ host: '127.0.0.1' });
  const subprocess = execa('redis-server', [
    '--bind',
    '127.0.0.1',
    '--port',
    String(port),
    '--save',
    '',
  ]);
  await new Promise((resolve, reject) => {
    subprocess.catch(reject);
    subprocess.stdout.on(
      'data',
      (chunk: Buffer) => chunk.includes('Ready to accept') && resolve(undefined),
    );
  });
  return {
    port,
    url: `redis://127.0.0.1:${port}`,
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}
