import { runCommand } from '../common/run-command.ts';
import { databaseSettingsSchema, parseSettings } from '../config/server-config.ts';
import { runWithDatabase } from '../database/data-source.ts';

await runCommand(async () => {
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
  await runWithDatabase(DATABASE_URL, async () => {});
  console.log('The database schema is up to date.');
});
