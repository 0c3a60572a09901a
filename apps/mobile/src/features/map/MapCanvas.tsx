import type { Point } from '@virage/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDependencies } from '../../hooks/app/useRuntime.ts';
import { useMapCamera } from '../../hooks/map/useMapCamera.ts';
import { useMapEvents } from '../../hooks/map/useMapEvents.ts';
import { useMapLayout } from '../../hooks/map/useMapLayout.ts';
import { useMapMode } from '../../hooks/map/useMapMode.ts';
import { useMapPadding } from '../../hooks/map/useMapPadding.ts';
import { useLanguage } from '../../hooks/settings/useSettings.ts';
import { useTheme } from '../../hooks/theme/useTheme.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { OVERVIEW_CAMERA } from '../../lib/map-camera.ts';
import { MapCredit } from './MapCredit.tsx';

/** The app's one map. `children` are its layers. */
export function MapCanvas({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { MapView } = useDependencies().map;
  const { attachMap } = useMapCamera();
  const { handleLayout, handleGestureStart, handleViewportChange } = useMapEvents();
  const { padding } = useMapLayout();
  const { showPlace, closePlace } = useTripActions();
  const mode = useMapMode();
  const theme = useTheme();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  // The tab bar, where it is shown, takes the bottom inset.
  useMapPadding({ ...insets, bottom: mode === 'browse' ? 0 : insets.bottom });

  function handlePress() {
    if (mode === 'place') closePlace();
  }

  function dropPin({ lat, lng }: Point) {
    if (mode !== 'preview' && mode !== 'guidance') showPlace({ lat, lng });
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <MapView
        ref={attachMap}
        initialCamera={OVERVIEW_CAMERA}
        padding={padding}
        theme={theme.name}
        language={language}
        accessibilityLabel={t('common.tabs.Map')}
        onPress={handlePress}
        onLongPress={dropPin}
        onGestureStart={handleGestureStart}
        onViewportChange={handleViewportChange}
      >
        {children}
      </MapView>
      <MapCredit />
    </View>
  );
}
