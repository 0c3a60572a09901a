import type { ScenarioSession } from '../../scenario-session.ts';

/** Types `query` into the open Search screen, and presses the result `name`. */
export async function openSearchResult(
  session: ScenarioSession,
  name: string,
  query = name,
): Promise<void> {
  await session.fillField(session.t('search.label'), query);
  await session.phone.getText(session.t('map.credit')).waitFor();
  await session.pressControl(name);
}

/** Changes the server's responses to `path` during `runSteps`, for a state that the sample town lacks. */
export async function runWithChangedResponse<Body>(
  { phone: { page } }: ScenarioSession,
  path: string,
  changeBody: (body: Body) => Body,
  runSteps: () => Promise<void>,
): Promise<void> {
  await page.route(
    ({ pathname }) => pathname === path,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: changeBody((await response.json()) as Body) });
    },
  );
  await runSteps();
  await page.unrouteAll({ behavior: 'wait' });
}
