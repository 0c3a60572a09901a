import { expect, test } from 'vitest';

import { resources } from '../resources.ts';

// Wrapped elsewhere, "Aucune déviation trouvée" leaves the line "déviation trouvée", its opposite.
test.each(Object.keys(resources))(
  '%s starts the second sentence of a banner on a new line',
  (language) => {
    const { guidance, incidents } = resources[language].translation;
    const { estimated_position, offline, closure_ahead, reroute_failed } = guidance.status;
    for (const message of [
      estimated_position,
      offline,
      closure_ahead,
      reroute_failed,
      incidents.stillThere,
    ])
      expect(message).toMatch(/^[^.\n]+\.\n[^.\n]+$/);
  },
);
