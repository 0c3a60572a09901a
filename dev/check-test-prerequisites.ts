/** Runs before `npm test`, so that a missing prerequisite gives one line instead of many failed tests. */
import { runCommand } from '../apps/server/src/common/run-command.ts';
import { createTemporaryDatabase, dropDatabase } from './database.ts';
import { assertPythonInstalled, findChromium } from './prerequisites.ts';

await runCommand(async () => {
  assertPythonInstalled();
  findChromium();
  await dropDatabase(await createTemporaryDatabase());
});
