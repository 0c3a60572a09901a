import { ConnectedSocket, MessageBody, SubscribeMessage } from '@nestjs/websockets';
import {
  type BoundingBox,
  type Incident,
  type IncidentServerEvents,
  type IncidentsResponse,
  type Polyline,
  ROUTE_SUBSCRIPTION_DISTANCE_M,
  type RouteSubscription,
  routeSubscriptionSchema,
  type ViewportSubscription,
  viewportSubscriptionSchema,
} from '@virage/contracts';
import {
  expandBoundingBox,
  getBoundingBox,
  isPointInBoundingBox,
  measurePolyline,
  slicePolyline,
} from '@virage/geo';
import { range, uniq } from 'es-toolkit';
import Flatbush from 'flatbush';

import { Public } from '../common/public.decorator.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { RealtimeGateway } from '../realtime/realtime-gateway.decorator.ts';
import type { RealtimeSocket } from '../realtime/socket-types.ts';
import type { EdgeTraffic } from '../traffic/edge-traffic.ts';
import { TrafficService } from '../traffic/traffic.service.ts';
import { ActiveIncidentService } from './active-incident.service.ts';

const CORRIDOR_BOX_LENGTH_M = 2000;
const CORRIDOR_MARGIN_M = 200;

interface Subscriptions {
  viewport?: BoundingBox[];
  route?: BoundingBox[];
}

/** Every instance learns of every change, so each one sends events to its own sockets only. */
@RealtimeGateway()
export class IncidentsGateway {
  private readonly subscriptionsBySocket = new WeakMap<RealtimeSocket, Subscriptions>();

  constructor(
    private readonly activeIncidents: ActiveIncidentService,
    private readonly realtime: RealtimeService,
    traffic: TrafficService,
  ) {
    traffic.closures.subscribe((closures) => this.sendClosures(closures));
    activeIncidents.changes.subscribe(({ incident, isNew }) =>
      this.sendIncident(isNew ? 'incident:new' : 'incident:update', incident),
    );
  }

  @Public()
  @SubscribeMessage('incident:subscribe-viewport')
  subscribeToViewport(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: viewportSubscriptionSchema }) { bbox }: ViewportSubscription,
  ): IncidentsResponse {
    return this.setSubscription(socket, 'viewport', bbox ? [bbox] : []);
  }

  @Public()
  @SubscribeMessage('incident:subscribe-route')
  subscribeToRoute(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: routeSubscriptionSchema }) { polyline }: RouteSubscription,
  ): IncidentsResponse {
    return this.setSubscription(socket, 'route', polyline ? getCorridorBoxes(polyline) : []);
  }

  private setSubscription(
    socket: RealtimeSocket,
    kind: keyof Subscriptions,
    boxes: BoundingBox[],
  ): IncidentsResponse {
    this.subscriptionsBySocket.set(socket, {
      ...this.subscriptionsBySocket.get(socket),
      [kind]: boxes,
    });
    return { incidents: this.activeIncidents.findIncidentsInBoxes(boxes) };
  }

  private sendIncident(eventName: keyof IncidentServerEvents, incident: Incident): void {
    const containsIncident = (box: BoundingBox) => isPointInBoundingBox(incident, box);
    for (const socket of this.realtime.server.sockets.sockets.values()) {
      const { viewport, route } = this.subscriptionsBySocket.get(socket) ?? {};
      if (viewport?.some(containsIncident) || route?.some(containsIncident))
        socket.emit(eventName, incident);
    }
  }

  private sendClosures(closures: EdgeTraffic[]): void {
    const closureIndex = new Flatbush(closures.length);
    for (const { box } of closures) closureIndex.add(box.west, box.south, box.east, box.north);
    closureIndex.finish();
    for (const socket of this.realtime.server.sockets.sockets.values()) {
      const edgeIds = (this.subscriptionsBySocket.get(socket)?.route ?? [])
        .flatMap(({ west, south, east, north }) => closureIndex.search(west, south, east, north))
        .map((index) => closures[index]!.edge.id);
      if (edgeIds.length > 0) socket.emit('route:closures', { edgeIds: uniq(edgeIds) });
    }
  }
}

function getCorridorBoxes(polyline: Polyline): BoundingBox[] {
  const line = measurePolyline(polyline);
  const lengthM = Math.min(line.lengthM, ROUTE_SUBSCRIPTION_DISTANCE_M);
  return range(0, Math.max(1, lengthM), CORRIDOR_BOX_LENGTH_M).map((offsetM) =>
    expandBoundingBox(
      getBoundingBox(slicePolyline(line, offsetM, offsetM + CORRIDOR_BOX_LENGTH_M)),
      CORRIDOR_MARGIN_M,
    ),
  );
}
