import { z } from 'zod';

import { INCIDENT_TYPES, incidentTypeSchema } from './incidents.ts';
import { MAX_SPEED_TOLERANCE_KMH } from './limits.ts';
import { LANGUAGES, unitsSchema } from './locale.ts';

export const settingsSchema = z.object({
  voiceOn: z.boolean(),
  /** With `voiceOn`: speak warnings and speed alerts, but no manoeuvres. */
  alertsOnly: z.boolean(),
  volume: z.number().min(0).max(1),
  units: unitsSchema,
  theme: z.enum(['day', 'night', 'auto']),
  language: z.enum(['system', ...LANGUAGES]),
  trafficDefault: z.boolean(),
  speedToleranceKmh: z.int().min(0).max(MAX_SPEED_TOLERANCE_KMH),
  warnTypes: z.array(incidentTypeSchema).max(INCIDENT_TYPES.length),
  backgroundGuidance: z.boolean(),
  shareSpeeds: z.boolean(),
  avoidTolls: z.boolean(),
  avoidUnpaved: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  voiceOn: true,
  alertsOnly: false,
  volume: 1,
  units: 'km',
  theme: 'auto',
  language: 'system',
  trafficDefault: true,
  speedToleranceKmh: 10,
  warnTypes: [...INCIDENT_TYPES],
  backgroundGuidance: false,
  shareSpeeds: false,
  avoidTolls: false,
  avoidUnpaved: false,
};

const partialSettingsSchema = settingsSchema.partial();

/** Keeps the valid fields of stored settings, so that one damaged value does not reset the others. */
export const storedSettingsSchema = z.record(z.string(), z.unknown()).transform((fields) => {
  const settings: Partial<Settings> = {};
  for (const [key, value] of Object.entries(fields)) {
    Object.assign(settings, partialSettingsSchema.safeParse({ [key]: value }).data);
  }
  return settings;
});
