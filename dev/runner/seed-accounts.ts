import { runWithDatabase } from '../../apps/server/src/database/data-source.ts';
import type { MailServer } from '../mail-server.ts';
import type { ServerClient } from '../server-client.ts';
import { runServerCommand } from '../server-process.ts';
import { TEST_ACCOUNTS } from '../test-accounts.ts';

/** Creates the missing test accounts as a user and an operator would. */
export async function seedAccounts(
  client: ServerClient,
  mailServer: MailServer,
  databaseUrl: string,
): Promise<void> {
  const users = await runWithDatabase(databaseUrl, (dataSource) =>
    dataSource.query<{ email: string }[]>('SELECT email FROM users'),
  );
  for (const { email, nickname, role } of TEST_ACCOUNTS) {
    if (users.some((user) => user.email === email)) continue;
    await client.signIn(mailServer, email, nickname);
    await runServerCommand('set-user-role', [email, role], { DATABASE_URL: databaseUrl });
  }
  mailServer.emails.length = 0;
}
