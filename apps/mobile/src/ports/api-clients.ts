export type ApiClients = Record<never, never>;
