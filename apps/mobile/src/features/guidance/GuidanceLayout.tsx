import { SPACING, TOUCH_TARGET } from '@virage/theme';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getSidePanelWidth } from '../../components/ui/side-panel.ts';
import { useMapPadding } from '../../hooks/map/useMapPadding.ts';

/** The height between the panels that a warning, a notice and the buttons need one above another. */
const MIN_STACKED_HEIGHT = 400;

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
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [topPanelHeight, setTopPanelHeight] = useState(0);
  const [bottomPanelHeight, setBottomPanelHeight] = useState(0);

  const isLandscape = width > height;
  const panelWidth = getSidePanelWidth(width, insets.left);
  const coveredArea = isLandscape
    ? { ...insets, left: panelWidth }
    : { ...insets, top: topPanelHeight, bottom: bottomPanelHeight };
  const isNoticeBesideButtons =
    !isLandscape && height - topPanelHeight - bottomPanelHeight < MIN_STACKED_HEIGHT;
  useMapPadding(coveredArea);

  return (
    <>
      {isFocused && <StatusBar style="light" hidden={isLandscape} />}
      <View style={[styles.mapArea, coveredArea]}>
        {isLandscape && <View style={[styles.banners, styles.mapAreaTop]}>{warning}</View>}
        {controls}
      </View>
      <View style={[styles.panels, { width: isLandscape ? panelWidth : '100%' }]}>
        <View onLayout={({ nativeEvent }) => setTopPanelHeight(nativeEvent.layout.height)}>
          {topPanel}
        </View>
        <View style={[styles.banners, { paddingLeft: Math.max(insets.left, SPACING.md) }]}>
          {!isLandscape && warning}
          <View style={isNoticeBesideButtons && styles.narrowNotice}>{notice}</View>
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
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  narrowNotice: { marginRight: TOUCH_TARGET.driving + SPACING.xs },
  bottomPanel: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
