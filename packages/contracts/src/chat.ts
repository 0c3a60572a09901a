import type { User } from './accounts.ts';

export type ChatClientEvents = Record<never, never>;

export interface ChatServerEvents {
  /** Sent to a user's own sockets when their nickname or ban changes. */
  'account:update': (user: User) => void;
}
