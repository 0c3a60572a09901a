import type {
  AccountUpdate,
  BansResponse,
  ChannelsQuery,
  ChatChannel,
  CodeRequest,
  MessagePage,
  ModerationAction,
  ModerationLog,
  ModerationQueue,
  ModerationTarget,
  SessionResponse,
  SyncRequest,
  SyncResponse,
  User,
  UserSummary,
  VerifyRequest,
} from '@virage/contracts';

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

export interface AccountApiClients {
  account: AccountApi;
  chat: ChatApi;
  moderation: ModerationApi;
}
