import type {
  AccountUpdate,
  BansResponse,
  ChannelsQuery,
  ChatChannel,
  CodeRequest,
  Incident,
  IncidentReport,
  IncidentVote,
  MessagePage,
  ModerationAction,
  ModerationLog,
  ModerationQueue,
  ModerationTarget,
  ProbeBatch,
  SessionResponse,
  SyncRequest,
  SyncResponse,
  TrafficLayerSegment,
  TrafficQuery,
  User,
  UserSummary,
  VerifyRequest,
} from '@virage/contracts';

import type { RoutingApi } from './routing-api.ts';
import type { SearchApi } from './search-api.ts';

export interface AccountApi {
  requestCode(request: CodeRequest): Promise<void>;
  verifyCode(request: VerifyRequest): Promise<SessionResponse>;
  refreshSession(): Promise<SessionResponse>;
  updateAccount(update: AccountUpdate): Promise<User>;
  deleteAccount(): Promise<void>;
  exchangeChanges(request: SyncRequest): Promise<SyncResponse>;
}

export interface ChatApi {
  findChannels(query: ChannelsQuery): Promise<ChatChannel[]>;
  /** Returns the newest page, or the page before the message with the id `before`. */
  getMessagePage(channelId: string, before?: string): Promise<MessagePage>;
  listBlockedUsers(): Promise<UserSummary[]>;
  setUserBlocked(userId: string, isBlocked: boolean): Promise<void>;
}

export interface ModerationApi {
  flagTarget(target: ModerationTarget): Promise<void>;
  getQueue(): Promise<ModerationQueue>;
  listBans(): Promise<BansResponse>;
  getLog(): Promise<ModerationLog>;
  performAction(action: ModerationAction): Promise<void>;
}

export interface TrafficApi {
  findSegments(query: TrafficQuery, signal?: AbortSignal): Promise<TrafficLayerSegment[]>;
  sendProbes(batch: ProbeBatch): Promise<void>;
}

export interface IncidentApi {
  /** Returns another driver's incident when the report counts as a confirmation of it. */
  sendReport(report: IncidentReport): Promise<Incident>;
  sendVote(incidentId: string, vote: IncidentVote): Promise<Incident>;
}

/** Every method rejects with an `ApiError`. */
export interface ApiClients {
  routing: RoutingApi;
  search: SearchApi;
  traffic: TrafficApi;
  incidents: IncidentApi;
  account: AccountApi;
  chat: ChatApi;
  moderation: ModerationApi;
}
