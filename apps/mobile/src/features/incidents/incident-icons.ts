import type { IncidentType } from '@virage/contracts';

import type { IconName } from '../../components/ui/Icon.tsx';

export const INCIDENT_ICONS: Record<IncidentType, IconName> = {
  accident: 'car',
  construction: 'construct',
  closed: 'remove-circle',
  hazard: 'warning',
  police: 'shield',
  other: 'chatbubble-ellipses',
};

export const INCIDENT_TONES: Record<IncidentType, 'error' | 'warning' | 'accent'> = {
  accident: 'error',
  construction: 'warning',
  closed: 'error',
  hazard: 'warning',
  police: 'accent',
  other: 'accent',
};
