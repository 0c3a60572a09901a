import { type MeasuredPolyline, slicePolyline } from '@virage/geo';
import { BORDER_WIDTH, ROUTE_LINE_WIDTH } from '@virage/theme';
import { memo } from 'react';

import { useDependencies } from '../../../hooks/app/useRuntime.ts';
import { useRoundedRouteOffsetM } from '../../../hooks/driving/useRouteLine.ts';
import { useTheme } from '../../../hooks/theme/useTheme.ts';
import { GUIDANCE_Z_INDEX } from './guidance-z-index.ts';

/** A fix redraws at most this much of the path, however long the step is. */
const RECENT_PATH_LENGTH_M = 500;

interface DrivenPathLayerProps {
  line: MeasuredPolyline;
  fromOffsetM: number;
}

const DrivenSection = memo(function DrivenSection({
  line,
  fromOffsetM,
  toOffsetM,
}: DrivenPathLayerProps & { toOffsetM: number }) {
  const { MapPolyline } = useDependencies().map;
  const { colors } = useTheme();
  if (toOffsetM <= fromOffsetM) return null;
  return (
    <MapPolyline
      polyline={slicePolyline(line, fromOffsetM, toOffsetM)}
      color={colors.dividerLine}
      width={ROUTE_LINE_WIDTH.selected.outline + BORDER_WIDTH.emphasis}
      zIndex={GUIDANCE_Z_INDEX.drivenPath}
    />
  );
});

/** Greys out the route from `fromOffsetM` up to the car. */
export function DrivenPathLayer({ line, fromOffsetM }: DrivenPathLayerProps) {
  const offsetM = useRoundedRouteOffsetM(1);
  const splitOffsetM = Math.max(fromOffsetM, offsetM - (offsetM % RECENT_PATH_LENGTH_M));
  return (
    <>
      <DrivenSection line={line} fromOffsetM={fromOffsetM} toOffsetM={splitOffsetM} />
      <DrivenSection line={line} fromOffsetM={splitOffsetM} toOffsetM={offsetM} />
    </>
  );
}
