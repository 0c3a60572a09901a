import { z } from 'zod';

export const trafficLevelSchema = z.enum(['free', 'slow', 'jam']);
export type TrafficLevel = z.infer<typeof trafficLevelSchema>;
