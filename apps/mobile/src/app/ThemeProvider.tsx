import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';

import { useResolvedThemeName } from '../hooks/theme/useResolvedThemeName.ts';
import { ThemeNameContext } from '../hooks/theme/useTheme.ts';

export function ThemeProvider({ children }: PropsWithChildren) {
  const themeName = useResolvedThemeName();
  return (
    <ThemeNameContext value={themeName}>
      <StatusBar style={themeName === 'night' ? 'light' : 'dark'} />
      {children}
    </ThemeNameContext>
  );
}
