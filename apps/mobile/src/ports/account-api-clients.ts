export type AccountApiClients = Record<never, never>;
