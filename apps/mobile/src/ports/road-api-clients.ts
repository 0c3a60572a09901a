export type RoadApiClients = Record<never, never>;
