import { useTranslation } from 'react-i18next';

import { useRoundedRouteOffsetM } from '../../../hooks/driving/useRouteLine.ts';
import { useActiveRoute } from '../../../hooks/guidance/useActiveRoute.ts';
import { useMapFollowing } from '../../../hooks/map/useMapFollowing.ts';
import { PinMarker } from '../../map/PinMarker.tsx';
import { getDisplayedZoneKind, ZONE_ICONS } from '../danger-zone-icons.ts';

const LOOKAHEAD_DISTANCE_M = 3000;
const UPDATE_DISTANCE_M = 500;

/**
 * Pins the schools and cameras ahead. Crossings and bends are too many, and a pin on a concealed zone
 * would reveal where its camera is; the banner shows their icons.
 */
export function DangerZonePins() {
  const { t } = useTranslation();
  const route = useActiveRoute();
  const offsetM = useRoundedRouteOffsetM(UPDATE_DISTANCE_M);
  const { isFollowing } = useMapFollowing();
  if (!route || !isFollowing) return null;

  return route.dangerZones
    .filter((zone) => zone.offsetM >= offsetM && zone.offsetM <= offsetM + LOOKAHEAD_DISTANCE_M)
    .filter((zone) => ['school', 'camera'].includes(getDisplayedZoneKind(zone)))
    .map((zone) => (
      <PinMarker
        key={`${zone.id}-${zone.offsetM}`}
        point={zone}
        icon={ZONE_ICONS[zone.kind]}
        variant="plain"
        accessibilityLabel={t(`guidance.zones.${zone.kind}`)}
      />
    ));
}
