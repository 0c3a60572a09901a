import type { Route } from '@virage/contracts';
import type { GuidanceEffect } from '@virage/guidance';

import { ApiError, isRetryableError } from '../../lib/api-error.ts';
import type { ServiceContext } from '../service-context.ts';
import type { GuidanceEngine } from './guidance-engine.ts';

/** Sends the requests that the engine asks for, and returns their results to it as events. */
export function runRequestEffects({ api }: ServiceContext, engine: GuidanceEngine): void {
  let controller = new AbortController();

  async function reportReroute(routeRevision: number, response: Promise<Route>): Promise<void> {
    engine.sendEvent(
      await response.then(
        (route) => ({ type: 'reroute_succeeded', routeRevision, route }),
        ({ retryAfterS }: ApiError) => ({ type: 'reroute_failed', routeRevision, retryAfterS }),
      ),
    );
  }

  function reportRefreshFailure(error: ApiError): void {
    if (!isRetryableError(error)) return;
    const { retryAfterS } = error;
    engine.sendEvent({ type: 'refresh_failed', retryAfterS, randomFraction: Math.random() });
  }

  async function runEffect(effect: GuidanceEffect, signal: AbortSignal): Promise<void> {
    switch (effect.type) {
      case 'request_route': {
        const response = api.routing.findRoutes(effect.request, signal).then(([route]) => route!);
        return reportReroute(effect.routeRevision, response);
      }
      case 'request_parking_loop':
        return reportReroute(
          effect.routeRevision,
          api.routing.findParkingLoop(effect.request, signal),
        );
      case 'request_refresh': {
        const { request, routeRevision } = effect;
        const refresh = api.routing.refreshRoute(request, signal);
        refresh.catch(reportRefreshFailure);
        const response = await refresh;
        return engine.sendEvent({ type: 'refresh_succeeded', routeRevision, response });
      }
      case 'request_road_ahead': {
        const roadAhead = await api.routing.getRoadAhead(effect.request, signal);
        if (roadAhead) engine.sendEvent({ type: 'road_ahead_received', roadAhead });
        return;
      }
      case 'send_probes':
        return api.traffic.sendProbes(effect.batch);
    }
  }

  engine.addListener(({ state, previousState, effects }) => {
    if (state.routeRevision !== previousState.routeRevision) {
      controller.abort();
      controller = new AbortController();
    }
    for (const effect of effects) {
      // The engine repeats each periodic request by itself, so a failed one needs no handling.
      runEffect(effect, controller.signal).catch((error: unknown) => {
        if (!(error instanceof ApiError)) console.warn(error);
      });
    }
  });
}
