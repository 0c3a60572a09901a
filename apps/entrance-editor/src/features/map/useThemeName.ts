import type { ThemeName } from '@virage/theme';
import { useMediaQuery } from 'usehooks-ts';

export function useThemeName(): ThemeName {
  return useMediaQuery('(prefers-color-scheme: dark)') ? 'night' : 'day';
}
