import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { ScenarioSession } from '../screenshots/scenario-session.ts';
import { SCENARIOS, seedScenarioData } from '../screenshots/scenarios/index.ts';
import { startAppEnvironment } from '../support/app-environment.ts';

vi.setConfig({ maxConcurrency: 2 });

const app = await startAppEnvironment();
beforeAll(() => seedScenarioData(app.server));
afterAll(() => app.stop());

test.concurrent.each(Object.keys(SCENARIOS))(
  'the %s scenario has no console error and no serious axe violation',
  async (name) => {
    const variant = { language: 'en', size: '360x640', fontScale: 1 };
    const session = new ScenarioSession(app, variant, { themes: ['day'] });
    const faults = await session.runScenario(SCENARIOS[name]);
    expect(faults.filter((fault) => /^(failure|console)|: axe /.test(fault))).toEqual([]);
  },
);
