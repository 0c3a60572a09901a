import type { ChatClientEvents, ChatServerEvents } from './chat.ts';
import type { IncidentClientEvents, IncidentServerEvents } from './incidents.ts';
import type { RouteServerEvents } from './route-refresh.ts';

export type ClientToServerEvents = ChatClientEvents & IncidentClientEvents;
export type ServerToClientEvents = ChatServerEvents & IncidentServerEvents & RouteServerEvents;
