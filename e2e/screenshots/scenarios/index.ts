import type { TemporaryServer } from '../../../dev/temporary-server.ts';
import { addJamAndIncident } from '../../support/road-conditions.ts';
import type { Scenario } from '../scenario-session.ts';
import { runAccountScenario, runSignInScenario } from './account.ts';
import { DRIVING_SCENARIOS } from './driving/index.ts';
import { runMenuScenario } from './menu.ts';
import { PLANNING_SCENARIOS, seedCommunity } from './planning/index.ts';
import { runSavedPlacesScenario } from './saved-places.ts';
import { runWebsiteScenario } from './website.ts';

/** Each starts on a fresh install, and changes nothing on the server that another one shows. */
export const SCENARIOS: Record<string, Scenario> = {
  ...PLANNING_SCENARIOS,
  ...DRIVING_SCENARIOS,
  menu: runMenuScenario,
  'saved-places': runSavedPlacesScenario,
  'sign-in': runSignInScenario,
  account: runAccountScenario,
};

/** These open the website instead of a phone, and run once for each language. */
export const DESKTOP_SCENARIOS: Record<string, Scenario> = { website: runWebsiteScenario };

/** Adds the traffic, incident and messages that the scenarios expect. */
export async function seedScenarioData(server: TemporaryServer): Promise<void> {
  await addJamAndIncident(server);
  await seedCommunity(server);
}
