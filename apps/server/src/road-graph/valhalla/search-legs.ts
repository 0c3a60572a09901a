import type { AvoidOptions } from '@virage/contracts';

import { createRouteQuery, type PathQuery } from './route-query.ts';
import { parseRouteResponse, type PathLeg } from './route-response.ts';
import type { SearchPriority, ValhallaClient } from './valhalla-client.ts';
import { ValhallaError } from './valhalla-process.ts';

/** The trip is too long, its regions are unconnected, a location has no edge, or no path exists. */
const NO_PATH_ERROR_CODES: (number | undefined)[] = [154, 170, 171, 442];

/** Returns the legs of each path that Valhalla finds. */
export async function searchLegs(
  valhalla: ValhallaClient,
  query: PathQuery,
  priority: SearchPriority,
): Promise<PathLeg[][]> {
  for (const exclusions of listExclusions(query)) {
    try {
      const routeQuery = createRouteQuery(query, exclusions);
      return parseRouteResponse(await valhalla.requestRoute(routeQuery, priority));
    } catch (error) {
      if (!(error instanceof ValhallaError && NO_PATH_ERROR_CODES.includes(error.code)))
        throw error;
    }
  }
  return [];
}

/** From the strictest to none: a route with a toll or an unpaved stretch is better than no route. */
function listExclusions({ avoidTolls, avoidUnpaved }: AvoidOptions): AvoidOptions[] {
  const listValues = (isAvoided: boolean) => (isAvoided ? [true, false] : [false]);
  return listValues(avoidUnpaved).flatMap((avoidUnpaved) =>
    listValues(avoidTolls).map((avoidTolls) => ({ avoidTolls, avoidUnpaved })),
  );
}
