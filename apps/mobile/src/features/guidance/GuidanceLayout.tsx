import { useIsFocused } from '@react-navigation/native';
import { SIDE_PANEL_WIDTH, SPACING } from '@virage/theme';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../../components/ui/useIsLandscape.ts';
import { useMapLayout } from '../../hooks/map/useMapLayout.ts';
import { useMapPadding } from '../../hooks/map/useMapPadding.ts';
import { DrivingSizes } from './DrivingSizes.tsx';
import { GuidanceStatusNotice } from './GuidanceStatusNotice.tsx';
import { ManeuverPanel } from './ManeuverPanel.tsx';
import { RoadBanners } from './RoadBanners.tsx';

/** The window heights that fit the car with two banners, and with a sheet under the whole panel. */
const MIN_HEIGHT = { twoBanners: 400, fullPanelAndSheet: 850 };

interface GuidanceLayoutProps {
  hasArrived: boolean;
  /** A sheet replaces `controls` and `bottomPanel`. */
  isSheetOpen: boolean;
  controls: ReactNode;
  bottomPanel: ReactNode;
}

/** Keeps the last height of a view that is emptied, or that a navigator collapses. */
function useMeasuredHeight() {
  const [height, setHeight] = useState(0);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height > 0) setHeight(layout.height);
  };
  return [height, handleLayout] as const;
}

/** Puts the panels above and below the road in portrait, and to its left in landscape. */
export function GuidanceLayout({
  hasArrived,
  isSheetOpen,
  controls,
  bottomPanel,
}: GuidanceLayoutProps) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [topPanelHeight, handleTopPanelLayout] = useMeasuredHeight();
  const [bottomPanelHeight, handleBottomPanelLayout] = useMeasuredHeight();
  const [controlsHeight, handleControlsLayout] = useMeasuredHeight();
  const [bannersHeight, setBannersHeight] = useState(0);

  const isLandscape = useIsLandscape();
  // In landscape a sheet or the arrival summary needs the whole side.
  const isPanelOverRoad = isLandscape && (isSheetOpen || hasArrived);
  const panelWidth = isLandscape ? Math.min(SIDE_PANEL_WIDTH + insets.left, width / 2) : width;
  const roadArea = isLandscape
    ? { ...insets, left: panelWidth }
    : { ...insets, top: topPanelHeight, bottom: bottomPanelHeight };
  useMapPadding({ ...roadArea, top: roadArea.top + bannersHeight });
  const { left } = useMapLayout().padding;
  const paddingHorizontal = isLandscape ? SPACING.xs : SPACING.md;

  return (
    <DrivingSizes>
      {isFocused && <StatusBar style="light" hidden={isLandscape} />}
      <View style={[styles.layer, roadArea, { left }]}>
        <View
          style={[styles.layer, styles.bottomEdge, { paddingHorizontal }]}
          onLayout={handleControlsLayout}
        >
          {!isSheetOpen && !hasArrived && controls}
        </View>
        <View
          style={[styles.banners, { paddingHorizontal }]}
          onLayout={({ nativeEvent }) => setBannersHeight(nativeEvent.layout.height)}
        >
          {isPanelOverRoad && <ManeuverPanel isCompact />}
          <RoadBanners
            notice={!hasArrived && <GuidanceStatusNotice />}
            isSheetOpen={isSheetOpen}
            isSingle={height < MIN_HEIGHT.twoBanners}
            freeHeight={height - roadArea.top - roadArea.bottom - controlsHeight}
          />
        </View>
      </View>
      <View style={[styles.layer, styles.panels, { width: panelWidth }]}>
        <View onLayout={handleTopPanelLayout}>
          {!isPanelOverRoad && (
            <ManeuverPanel isCompact={isSheetOpen && height < MIN_HEIGHT.fullPanelAndSheet} />
          )}
        </View>
        <View style={[styles.layer, styles.bottomEdge]} onLayout={handleBottomPanelLayout}>
          {!isSheetOpen && bottomPanel}
        </View>
      </View>
    </DrivingSizes>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'box-none' },
  bottomEdge: { left: 0, right: 0, bottom: 0 },
  panels: { top: 0, bottom: 0 },
  banners: { pointerEvents: 'box-none' },
});
