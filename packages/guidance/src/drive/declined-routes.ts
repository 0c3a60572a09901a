import { FASTER_ROUTE_MIN_SAVING_S, type Route } from '@virage/contracts';
import { z } from 'zod';

/** A sample identifies a route well enough, and keeps the stored session small. */
const MAX_SAMPLED_EDGE_COUNT = 40;

/** A candidate that covers this share of a declined route's own edges is that route. */
const MIN_SHARED_EDGE_RATIO = 0.6;

const ABANDONED_ROUTE_LIFETIME_MS = 600_000;

/** A route that the driver did not choose, or that guidance has just left. */
export const declinedRouteSchema = z.object({
  /** Evenly spaced edges of the part that differs from the route taken. */
  edgeIds: z.array(z.number()),
  /** The saving that does not justify a switch to it. */
  savingS: z.number(),
  expiresAtMs: z.number().optional(),
});
export type DeclinedRoute = z.infer<typeof declinedRouteSchema>;

function sampleDistinctEdgeIds(allEdgeIds: readonly number[], takenRoute: Route): number[] {
  const takenEdgeIds = new Set(takenRoute.edges.ids);
  const edgeIds = allEdgeIds.filter((id) => !takenEdgeIds.has(id));
  const stride = Math.ceil(edgeIds.length / MAX_SAMPLED_EDGE_COUNT);
  return edgeIds.filter((_id, index) => index % stride === 0);
}

/** Slower alternatives need no record: the usual minimum saving is stricter for them. */
export function declineAlternatives(route: Route, alternatives: readonly Route[]): DeclinedRoute[] {
  return alternatives
    .filter((alternative) => alternative.durationS < route.durationS)
    .map((alternative) => ({
      edgeIds: sampleDistinctEdgeIds(alternative.edges.ids, route),
      savingS: route.durationS - alternative.durationS,
    }));
}

/** For a while, a switch back takes twice the usual saving, so that guidance does not alternate. */
export function addAbandonedRoute(
  declinedRoutes: readonly DeclinedRoute[],
  remainingEdgeIds: readonly number[],
  newRoute: Route,
  timeMs: number,
): DeclinedRoute[] {
  return [
    ...declinedRoutes.filter(({ expiresAtMs = Infinity }) => expiresAtMs > timeMs),
    {
      edgeIds: sampleDistinctEdgeIds(remainingEdgeIds, newRoute),
      savingS: FASTER_ROUTE_MIN_SAVING_S,
      expiresAtMs: timeMs + ABANDONED_ROUTE_LIFETIME_MS,
    },
  ];
}

export function getRequiredSavingS(
  declinedRoutes: readonly DeclinedRoute[],
  candidate: Route,
  timeMs: number,
): number {
  const candidateEdgeIds = new Set(candidate.edges.ids);
  const declinedSavingsS = declinedRoutes
    .filter(({ edgeIds, expiresAtMs = Infinity }) => {
      const sharedEdgeCount = edgeIds.filter((id) => candidateEdgeIds.has(id)).length;
      return expiresAtMs > timeMs && sharedEdgeCount > MIN_SHARED_EDGE_RATIO * edgeIds.length;
    })
    .map(({ savingS }) => savingS);
  return FASTER_ROUTE_MIN_SAVING_S + Math.max(0, ...declinedSavingsS);
}
