import { SIDE_PANEL_WIDTH, SPACING } from '@virage/theme';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapPadding } from '../../hooks/map/useMapPadding.ts';

interface GuidanceLayoutProps {
  topPanel: ReactNode;
  warning: ReactNode;
  notice: ReactNode;
  controls: ReactNode;
  bottomPanel: ReactNode;
}

/** Puts the panels above and below the road in portrait, and to its left in landscape. */
export function GuidanceLayout({
  topPanel,
  warning,
  notice,
  controls,
  bottomPanel,
}: GuidanceLayoutProps) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isFocused = useIsFocused();
  const [topPanelHeight, setTopPanelHeight] = useState(0);
  const [bottomPanelHeight, setBottomPanelHeight] = useState(0);

  const isLandscape = frame.width > frame.height;
  const panelWidth = Math.min(SIDE_PANEL_WIDTH, frame.width / 2) + insets.left;
  const coveredArea = isLandscape
    ? { ...insets, left: panelWidth }
    : { ...insets, top: topPanelHeight, bottom: bottomPanelHeight };
  useMapPadding(coveredArea);

  return (
    <>
      {isFocused && <StatusBar style="light" hidden={isLandscape} />}
      <View style={[styles.mapArea, coveredArea]}>
        {isLandscape && <View style={[styles.banners, styles.mapAreaTop]}>{notice}</View>}
        {controls}
      </View>
      <View style={[styles.panels, { width: isLandscape ? panelWidth : '100%' }]}>
        <View onLayout={({ nativeEvent }) => setTopPanelHeight(nativeEvent.layout.height)}>
          {topPanel}
        </View>
        <View style={styles.banners}>
          {warning}
          {!isLandscape && notice}
        </View>
        <View
          style={styles.bottomPanel}
          onLayout={({ nativeEvent }) => setBottomPanelHeight(nativeEvent.layout.height)}
        >
          {bottomPanel}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  mapArea: {
    position: 'absolute',
    justifyContent: 'flex-end',
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  mapAreaTop: { position: 'absolute', top: 0, left: 0, right: 0 },
  panels: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  banners: {
    zIndex: 1,
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  bottomPanel: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
