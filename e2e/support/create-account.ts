import { randomInt } from 'node:crypto';

import type { User } from '@virage/contracts';

import { runServerCommand } from '../../dev/server-process.ts';
import type { TemporaryServer } from '../../dev/temporary-server.ts';

/** Signs up under a random nickname, so that parallel runs share no synced data. */
export async function createAccount(server: TemporaryServer, role: User['role'] = 'driver') {
  const nickname = `driver_${randomInt(1e6)}`;
  const email = `${nickname}@example.com`;
  const { token, user } = await server.signIn(email, nickname);
  if (role !== 'driver')
    await runServerCommand('set-user-role', [email, role], server.environment.variables);
  return { token, user: { ...user, role } };
}
