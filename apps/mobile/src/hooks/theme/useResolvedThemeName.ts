import type { ThemeName } from '@virage/theme';

import { isDaylight } from '../../lib/daylight.ts';
import { useCurrentTimeMs } from '../app/useCurrentTimeMs.ts';
import { useCoarsePosition } from '../location/useCoarsePosition.ts';
import { useSetting } from '../settings/useSettings.ts';

export function useResolvedThemeName(): ThemeName {
  const setting = useSetting('theme');
  const timeMs = useCurrentTimeMs(60_000);
  const position = useCoarsePosition();
  if (setting !== 'auto') return setting;
  return isDaylight(timeMs, position) ? 'day' : 'night';
}
