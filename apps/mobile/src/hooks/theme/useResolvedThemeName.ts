import type { ThemeName } from '@virage/theme';

import { useSetting } from '../settings/useSettings.ts';

export function useResolvedThemeName(): ThemeName {
  return useSetting('theme') === 'night' ? 'night' : 'day';
}
