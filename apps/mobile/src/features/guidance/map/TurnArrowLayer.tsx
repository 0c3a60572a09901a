import type { ManeuverType, Step } from '@virage/contracts';
import { getPositionAtOffset, type MeasuredPolyline, slicePolyline } from '@virage/geo';
import { ROUTE_LINE_WIDTH, TURN_ARROWHEAD_SIZE } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { useDependencies } from '../../../hooks/app/useRuntime.ts';
import { useMapFollowing } from '../../../hooks/map/useMapFollowing.ts';
import { useTheme } from '../../../hooks/theme/useTheme.ts';
import { GUIDANCE_Z_INDEX } from './guidance-z-index.ts';

const ARM_LENGTH_M = 30;
const MANEUVERS_WITHOUT_ARROW: ManeuverType[] = ['depart', 'waypoint', 'arrive'];

interface TurnArrowLayerProps {
  line: MeasuredPolyline;
  step: Step;
  followingStep?: Step;
}

/** Marks the next manoeuvre on the route, so that the driver can tell it from a neighbouring junction. */
export function TurnArrowLayer({ line, step, followingStep }: TurnArrowLayerProps) {
  const { t } = useTranslation();
  const { MapMarker, MapPolyline } = useDependencies().map;
  const { name: themeName, colors } = useTheme();
  const { isFollowing } = useMapFollowing();
  if (!isFollowing || MANEUVERS_WITHOUT_ARROW.includes(step.maneuver)) return null;

  const offsetM = line.offsetsM[step.polylineIndex]!;
  const lastStep = followingStep?.maneuver === 'roundabout_exit' ? followingStep : step;
  const tipOffsetM = line.offsetsM[lastStep.polylineIndex]! + ARM_LENGTH_M;
  const polyline = slicePolyline(line, offsetM - ARM_LENGTH_M, tipOffsetM);
  const tip = getPositionAtOffset(line, tipOffsetM);
  const { outline, fill } = ROUTE_LINE_WIDTH.selected;
  const zIndex = GUIDANCE_Z_INDEX.turnArrow;

  return (
    <>
      <MapPolyline
        polyline={polyline}
        color={colors.routeOutline}
        width={outline}
        zIndex={zIndex}
      />
      <MapPolyline
        polyline={polyline}
        color={colors.markerOutline}
        width={fill}
        zIndex={zIndex + 1}
      />
      <MapMarker
        key={themeName}
        point={tip.point}
        headingDeg={tip.bearingDeg}
        zIndex={zIndex + 2}
        accessibilityLabel={t('guidance.nextManeuver')}
      >
        <Svg width={TURN_ARROWHEAD_SIZE} height={TURN_ARROWHEAD_SIZE} viewBox="0 0 28 28">
          <Path
            d="M9.5 18H3L14 3L25 18H18.5"
            fill={colors.markerOutline}
            stroke={colors.routeOutline}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </MapMarker>
    </>
  );
}
