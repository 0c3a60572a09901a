import axe from 'axe-core';
import { beforeAll, expect, test } from 'vitest';

import { ScenarioSession } from '../screenshots/scenario-session.ts';
import { SCENARIOS, seedScenarioData } from '../screenshots/scenarios/index.ts';
import { setUpAppSuite } from '../support/app-suite.ts';

const app = setUpAppSuite();

beforeAll(() => seedScenarioData(app.server));

test.each(Object.keys(SCENARIOS))(
  'axe finds no serious violation in the %s scenario',
  async (name) => {
    const variant = { theme: 'day', language: 'en', size: '360x640', fontScale: 1 };
    const violations = [];
    await SCENARIOS[name](
      new ScenarioSession(app, variant, async (screenName, { page }) => {
        if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
        const results = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
        for (const { id, impact, nodes } of results.violations) {
          if (impact === 'serious' || impact === 'critical')
            violations.push(`${screenName}: ${id}: ${nodes[0].html}`);
        }
      }),
    );
    expect(violations).toEqual([]);
  },
);
