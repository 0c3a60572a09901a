import { emailSchema, userRoleSchema } from '@virage/contracts';
import { z } from 'zod';

import { hashEmail } from '../auth/user-keys.ts';
import { OperatorError } from '../common/operator-error.ts';
import { runCommand } from '../common/run-command.ts';
import { databaseSettingsSchema, parseSettings } from '../config/server-config.ts';
import { runWithDatabase } from '../database/data-source.ts';

await runCommand(async () => {
  const { data } = z.tuple([emailSchema, userRoleSchema]).safeParse(process.argv.slice(2));
  if (!data) throw new OperatorError('Usage: npm run user:set-role -- <email> <driver|moderator>');
  const [email, role] = data;
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
  const { affectedRows } = await runWithDatabase(DATABASE_URL, (dataSource) =>
    dataSource.query<{ affectedRows: number }>('UPDATE users SET role = ? WHERE email_hash = ?', [
      role,
      hashEmail(email),
    ]),
  );
  if (affectedRows === 0) {
    throw new OperatorError(`No account has the address ${email}. Its owner must sign in first.`);
  }
  console.log(`${email} is now a ${role}.`);
});
