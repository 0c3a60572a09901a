import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { buildServer, REPOSITORY_DIRECTORY } from '../../dev/server-process.ts';
import { type AppEnvironment, startAppEnvironment } from '../support/app-environment.ts';
import { ScenarioSession } from './scenario-session.ts';
import { SCENARIOS, seedScenarioData } from './scenarios/index.ts';
import { assertScreenTranslated } from './screen-checks.ts';
import { getVariantName, type Variant, VARIANTS } from './variants.ts';

const OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, '.data/screenshots');

type Job = Variant & { scenario: string };

const JOB_FIELDS_BY_OPTION: Record<string, keyof Job> = {
  scenario: 'scenario',
  theme: 'theme',
  language: 'language',
  size: 'size',
  'font-scale': 'fontScale',
};

/** Each option takes a comma-separated list, and keeps the jobs that have one of its values. */
function selectJobs(): Job[] {
  const allJobs = VARIANTS.flatMap((variant) =>
    Object.keys(SCENARIOS).map((scenario) => ({ ...variant, scenario })),
  );
  const options = Object.fromEntries(
    Object.keys(JOB_FIELDS_BY_OPTION).map((name) => [name, { type: 'string' as const }]),
  );
  let jobs = allJobs;
  for (const [name, list] of Object.entries(parseArgs({ options }).values)) {
    const getValue = (job: Job) => String(job[JOB_FIELDS_BY_OPTION[name]!]);
    const knownValues = [...new Set(allJobs.map(getValue))];
    const values = String(list).split(',');
    if (!values.every((value) => knownValues.includes(value))) {
      throw new Error(`--${name} takes ${knownValues.join(', ')}; got "${list}"`);
    }
    jobs = jobs.filter((job) => values.includes(getValue(job)));
  }
  if (jobs.length === 0) throw new Error('No variant has this --size and --font-scale');
  return jobs;
}

async function runJob(app: AppEnvironment, job: Job): Promise<void> {
  const directory = join(OUTPUT_DIRECTORY, getVariantName(job), job.scenario);
  await rm(directory, { recursive: true, force: true });
  let screenCount = 0;
  const session = new ScenarioSession(app, job, async (screenName, phone) => {
    await phone.takeScreenshot(
      join(directory, `${String(++screenCount).padStart(2, '0')}-${screenName}.png`),
    );
    await assertScreenTranslated(phone.page);
  });
  try {
    await SCENARIOS[job.scenario]!(session);
  } catch (error) {
    await session.phone?.page.screenshot({ path: join(directory, 'failure.png') });
    throw error;
  } finally {
    await app.closePhones();
  }
  console.log(`${screenCount} screenshots in ${directory}`);
}

const jobs = selectJobs();
await buildServer();
const app = await startAppEnvironment();
try {
  await seedScenarioData(app.server);
  for (const job of jobs) {
    await runJob(app, job).catch((error: unknown) => {
      console.error(`${getVariantName(job)} ${job.scenario} failed: ${String(error)}`);
      process.exitCode = 1;
    });
  }
} finally {
  await app.stop();
}
