import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { ThemeName } from '@virage/theme';
import { groupBy, uniq } from 'es-toolkit';
import PQueue from 'p-queue';

import { buildServer, REPOSITORY_DIRECTORY } from '../../dev/server-process.ts';
import { type AppEnvironment, startAppEnvironment } from '../support/app-environment.ts';
import { ScenarioSession } from './scenario-session.ts';
import { DESKTOP_SCENARIOS, SCENARIOS, seedScenarioData } from './scenarios/index.ts';
import {
  DESKTOP_VARIANTS,
  getVariantName,
  PHONE_VARIANTS,
  THEMES,
  type Variant,
} from './variants.ts';

const OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, '.data/screenshots');

type Job = Variant & { scenario: string };

const { values: options } = parseArgs({
  options: {
    scenario: { type: 'string' },
    theme: { type: 'string' },
    language: { type: 'string' },
    size: { type: 'string' },
    'font-scale': { type: 'string' },
    jobs: { type: 'string', default: String(availableParallelism()) },
  },
});

/** Keeps the items that have one of the values in the comma-separated option `optionName`. */
function filterByOption<Item>(
  items: readonly Item[],
  optionName: keyof typeof options,
  getValue: (item: Item) => string,
): Item[] {
  const knownValues = uniq(items.map(getValue));
  const values = options[optionName]?.split(',') ?? knownValues;
  if (!values.every((value) => knownValues.includes(value)))
    throw new Error(`--${optionName} takes ${knownValues.join(', ')}; got "${values.join()}"`);
  return items.filter((item) => values.includes(getValue(item)));
}

function selectJobs(): Job[] {
  const createJobs = (scenarios: object, variants: Variant[]) =>
    Object.keys(scenarios).flatMap((scenario) =>
      variants.map((variant) => ({ ...variant, scenario })),
    );
  let jobs = [
    ...createJobs(SCENARIOS, PHONE_VARIANTS),
    ...createJobs(DESKTOP_SCENARIOS, DESKTOP_VARIANTS),
  ];
  for (const name of ['scenario', 'language', 'size'] as const)
    jobs = filterByOption(jobs, name, (job) => job[name]);
  return filterByOption(jobs, 'font-scale', ({ fontScale }) => String(fontScale));
}

/** Writes the screenshots of `job`, and returns the faults that it found. */
async function runJob(app: AppEnvironment, job: Job, themes: ThemeName[]): Promise<string[]> {
  const getDirectory = (theme: ThemeName) =>
    join(OUTPUT_DIRECTORY, `${theme}-${getVariantName(job)}`, job.scenario);
  for (const theme of themes) await rm(getDirectory(theme), { recursive: true, force: true });
  const session = new ScenarioSession(app, job, { themes, getDirectory });
  const faults = await session.runScenario({ ...SCENARIOS, ...DESKTOP_SCENARIOS }[job.scenario]!);
  console.log(
    `${job.scenario} ${getVariantName(job)}: ${session.recorder.screenCount} screens, ${faults.length} faults`,
  );
  return faults;
}

const jobs = selectJobs();
const themes = filterByOption(THEMES, 'theme', String);
const queue = new PQueue({ concurrency: Number(options.jobs) });
await buildServer();
const app = await startAppEnvironment();
try {
  await seedScenarioData(app.server);
  const results = await queue.addAll(
    jobs.map(
      (job) => async () => (await runJob(app, job, themes)).map((fault) => ({ job, fault })),
    ),
  );
  const resultsByFault = groupBy(results.flat(), ({ job, fault }) => `${job.scenario}/${fault}`);
  for (const [fault, group] of Object.entries(resultsByFault)) {
    console.error(`${fault}\n    in ${group.map(({ job }) => getVariantName(job)).join(', ')}`);
    process.exitCode = 1;
  }
  console.log(`The screenshots are in ${OUTPUT_DIRECTORY}`);
} finally {
  await app.stop();
}
