import { beforeAll, expect, test } from 'vitest';

import { ScenarioSession } from '../screenshots/scenario-session.ts';
import { SCENARIOS, seedScenarioData } from '../screenshots/scenarios/index.ts';
import { setUpAppSuite } from '../support/app-suite.ts';

const app = setUpAppSuite();

beforeAll(() => seedScenarioData(app.server));

test.each(Object.keys(SCENARIOS))('the %s scenario has no serious axe violation', async (name) => {
  const variant = { language: 'en', size: '360x640', fontScale: 1 };
  const session = new ScenarioSession(app, variant, { themes: ['day'] });
  const faults = await session.runScenario(SCENARIOS[name]);
  expect(faults.filter((fault) => /^(failure|console)|: axe /.test(fault))).toEqual([]);
});
