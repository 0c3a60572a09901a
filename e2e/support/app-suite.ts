import { join } from 'node:path';

import { afterAll, afterEach, beforeAll } from 'vitest';

import { REPOSITORY_DIRECTORY } from '../../dev/server-process.ts';
import { type AppEnvironment, type ServerStarter, startAppEnvironment } from './app-environment.ts';

const FAILURE_SCREENSHOT_DIRECTORY = join(REPOSITORY_DIRECTORY, '.data/failed-tests');

/** Registers the hooks of a test file. The returned object is filled before its first test. */
export function setUpAppSuite(startServer?: ServerStarter): AppEnvironment {
  const environment = {} as AppEnvironment;
  beforeAll(async () => void Object.assign(environment, await startAppEnvironment(startServer)));
  afterEach(async ({ task }) => {
    if (task.result?.state === 'fail') {
      const pages = environment.browser.contexts().flatMap((context) => context.pages());
      const fileName = task.name.replace(/\W+/g, '-').slice(0, 60);
      await Promise.allSettled(
        pages.map(async (page, index) => {
          await page.evaluate(() => window.simulator?.drawMap());
          await page.screenshot({
            path: join(FAILURE_SCREENSHOT_DIRECTORY, `${fileName}-${index}.png`),
          });
        }),
      );
    }
    await environment.closePhones();
  });
  afterAll(() => environment.stop());
  return environment;
}
