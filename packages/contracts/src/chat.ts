export type ChatClientEvents = Record<never, never>;
export type ChatServerEvents = Record<never, never>;
