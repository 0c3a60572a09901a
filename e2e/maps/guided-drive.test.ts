import { describe, test } from 'vitest';

import { readReferenceCases, startReferenceServer } from '../../dev/reference-data.ts';
import { setUpAppSuite } from '../support/app-suite.ts';
import { verifyDriveWithMissedTurn } from '../support/missed-turn-drive.ts';

describe.each([
  ['fr-rennes', 'fr'],
  ['ru-moscow', 'ru'],
])('%s', (mapName, language) => {
  const app = setUpAppSuite((variables) => startReferenceServer(mapName, variables));

  test('guides from a dropped pin to arrival, with one missed turn', async () => {
    const { origin, destination } = readReferenceCases('routes').find(
      ({ map, reference }) =>
        map === mapName && reference.distanceM > 2000 && reference.distanceM < 4000,
    );
    const phone = await app.openPhone({ position: origin, locale: language });
    await verifyDriveWithMissedTurn(phone, destination, language);
  });
});
