import { queryOptions } from '@tanstack/react-query';
import {
  type ChatChannel,
  MAX_CORRIDOR_POINT_COUNT,
  type Point,
  PROBE_TRIP_MARGIN_M,
} from '@virage/contracts';
import { getPositionAtOffset } from '@virage/geo';

import type { Unsubscribe } from '../../ports/subscription.ts';
import { selectCurrentUserId } from '../../store/auth-session-slice.ts';
import type { AppState } from '../../store/create-store.ts';
import { selectRouteLine } from '../../store/driving-selectors.ts';
import { selectActiveRoute, selectRouteProgress } from '../../store/guidance-slice.ts';
import { selectCoarsePosition } from '../../store/location-slice.ts';
import { selectMapViewport } from '../../store/map-slice.ts';
import { observeState } from '../../store/observe-state.ts';
import { selectLanguage } from '../../store/settings-slice.ts';
import { clearUserData } from '../../store/user-data-actions.ts';
import { runAuthorized } from '../auth/run-authorized.ts';
import type { ServiceContext } from '../service-context.ts';
import type { SocketService } from '../socket/socket-service.ts';
import { CHAT_QUERY_KEY, SERVICE_OWNED_QUERY } from './chat-queries.ts';
import type { MessageFeed } from './message-feed.ts';

/** The channels are looked up again after about 3 km, and after each manoeuvre. */
const POSITION_GRID_DEG = 0.025;
const ROUTE_LOOKUP_INTERVAL_M = 3000;
/** The gaps between corridor points grow from 50 m, so that the last point lies 26 km ahead. */
const CORRIDOR_SPACING_M = 50;

/** Rounded to the grid, which is all that the server needs. Without location, it is the map's centre. */
function selectChatPosition(state: AppState): Point | undefined {
  const point = selectCoarsePosition(state) ?? selectMapViewport(state)?.center;
  const roundDegrees = (degrees: number) =>
    Number((Math.round(degrees / POSITION_GRID_DEG) * POSITION_GRID_DEG).toFixed(3));
  return point && { lat: roundDegrees(point.lat), lng: roundDegrees(point.lng) };
}

function selectLookupKey(state: AppState): string | undefined {
  const userId = selectCurrentUserId(state);
  const position = userId && selectChatPosition(state);
  if (!position) return undefined;
  const progress = selectRouteProgress(state);
  const routeKey = progress && [
    selectActiveRoute(state)?.id,
    progress.nextStep.polylineIndex,
    Math.floor(progress.offsetM / ROUTE_LOOKUP_INTERVAL_M),
  ];
  return JSON.stringify([userId, selectLanguage(state), position, routeKey]);
}

/** The lookup carries the token, so it leaves out both ends of the trip, as speed probes do. */
function sampleCorridor(state: AppState): Point[] | undefined {
  const line = selectRouteLine(state);
  if (!line) return undefined;
  const startM = Math.max(PROBE_TRIP_MARGIN_M, selectRouteProgress(state)?.offsetM ?? 0);
  return Array.from(
    { length: MAX_CORRIDOR_POINT_COUNT },
    (_, index) => startM + CORRIDOR_SPACING_M * (index ** 2 + 0.5),
  )
    .filter((offsetM) => offsetM < line.lengthM - PROBE_TRIP_MARGIN_M)
    .map((offsetM) => getPositionAtOffset(line, offsetM).point);
}

/** Keeps the channel list in step with the driver's position and route, and subscribes to its channels. */
export function createChannelDirectory(
  context: ServiceContext,
  socket: SocketService,
  feed: MessageFeed,
) {
  const { store, api, queryClient, dependencies } = context;
  const { isInForeground } = dependencies;
  let subscriptions: Unsubscribe[] = [];

  const channelsQuery = queryOptions({
    ...SERVICE_OWNED_QUERY,
    queryKey: [...CHAT_QUERY_KEY, 'channels'],
    async queryFn({ signal }) {
      const state = store.getState();
      const position = selectChatPosition(state);
      if (!position) return [];
      const query = {
        ...position,
        corridor: sampleCorridor(state),
        language: selectLanguage(state),
      };
      const channels = await runAuthorized(context, () => api.chat.findChannels(query));
      if (!signal.aborted) subscribeToChannels(channels);
      return channels;
    },
  });

  function subscribeToChannels(channels: ChatChannel[]): void {
    const previousSubscriptions = subscriptions;
    subscriptions = channels.map(({ id }) => feed.subscribeToChannel(id));
    for (const unsubscribe of previousSubscriptions) unsubscribe();
  }

  async function refreshChannels(): Promise<void> {
    await queryClient.cancelQueries(channelsQuery);
    if (selectLookupKey(store.getState()) && isInForeground.getValue())
      await queryClient.prefetchQuery(channelsQuery);
  }

  function removeCachedChats(): void {
    subscribeToChannels([]);
    queryClient.removeQueries({ queryKey: CHAT_QUERY_KEY });
  }

  function startLookups(): void {
    observeState(store, selectCurrentUserId, (_userId, previousUserId) => {
      if (previousUserId) removeCachedChats();
    });
    // After a start without a readable token, there is a cache but no `previousUserId`.
    context.startListening({ actionCreator: clearUserData, effect: removeCachedChats });
    observeState(store, selectLookupKey, () => void refreshChannels());
    isInForeground.subscribe(() => void refreshChannels());
    socket.subscribeToConnect(() => void refreshChannels());
  }

  return { channelsQuery, startLookups };
}
