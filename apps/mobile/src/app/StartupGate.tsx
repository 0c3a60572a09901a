import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { FONT_FAMILIES } from '@virage/theme';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts have loaded and the stored state is restored. */
export function StartupGate({ ready, children }: PropsWithChildren<{ ready: Promise<void> }>) {
  const { showBoundary } = useErrorBoundary();
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({
    [FONT_FAMILIES.regular]: Inter_400Regular,
    [FONT_FAMILIES.medium]: Inter_500Medium,
    ...Ionicons.font,
  });
  const canRender = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    ready.then(
      () => setIsRestored(true),
      (error: unknown) => {
        SplashScreen.hide();
        showBoundary(error);
      },
    );
  }, [ready, showBoundary]);

  useEffect(() => {
    if (canRender) SplashScreen.hide();
  }, [canRender]);

  return canRender ? children : null;
}
