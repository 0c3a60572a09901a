import { runChatScenario } from './chat.ts';
import { runLocationScenario } from './location.ts';
import { runModerationScenario } from './moderation.ts';
import { runPlacesScenario } from './places.ts';
import { runPreviewScenario } from './route-preview.ts';
import { runSearchScenario } from './search.ts';

export { seedCommunity } from './community-data.ts';

export const PLANNING_SCENARIOS = {
  search: runSearchScenario,
  places: runPlacesScenario,
  preview: runPreviewScenario,
  location: runLocationScenario,
  chat: runChatScenario,
  moderation: runModerationScenario,
};
