import type { DangerZone, DangerZoneKind } from '@virage/contracts';

import type { IconName } from '../../components/ui/Icon.tsx';

type DisplayedZoneKind = DangerZoneKind | 'concealed';

export const ZONE_ICONS: Record<DisplayedZoneKind, IconName> = {
  school: 'school',
  crossing: 'walk',
  camera: 'videocam',
  curve: 'return-up-forward',
  concealed: 'alert-circle',
};

export function getDisplayedZoneKind({ kind, isKindConcealed }: DangerZone): DisplayedZoneKind {
  return isKindConcealed ? 'concealed' : kind;
}
