import Sheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import {
  MAX_TITLE_FONT_SCALE,
  RADIUS,
  SHEET_SPRING,
  SIDE_PANEL_WIDTH,
  SPACING,
} from '@virage/theme';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapPadding } from '../../hooks/map/useMapPadding.ts';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { Divider } from './Divider.tsx';
import { IconButton } from './IconButton.tsx';
import { Typography } from './Typography.tsx';
import { useIsLandscape } from './useIsLandscape.ts';

const HANDLE_HEIGHT = SPACING.gutter;
const LONG_TITLE_LENGTH = 40;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Leaves the title to screen readers, and omits the close button beside it. */
  isTitleHidden?: boolean;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** The most that the sheet covers of its parent's height, in portrait. */
  maxHeightFraction?: number;
  children?: ReactNode;
}

interface SheetPanelProps extends SheetProps {
  maxHeightFraction: number;
  isOverMap?: boolean;
}

/** The panel of `BottomSheet`: as tall as its content, and at the left edge in landscape. */
export function SheetPanel({
  title,
  subtitle,
  isTitleHidden,
  onClose,
  footer,
  children,
  maxHeightFraction,
  isOverMap,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useWindowDimensions();
  const [parentHeight, setParentHeight] = useState(frame.height);
  const [panelHeight, setPanelHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;
  const isLandscape = useIsLandscape();
  const sidePanelWidth = SIDE_PANEL_WIDTH + insets.left;
  const width = isLandscape ? sidePanelWidth : '100%';
  // The sheet ignores a move to position 0, so it must stay below the top edge.
  const topMargin = Math.max(insets.top, SPACING.xs);
  const maxHeight =
    (parentHeight - topMargin - HANDLE_HEIGHT) * (isLandscape ? 1 : maxHeightFraction);

  const coveredArea = isLandscape
    ? { left: sidePanelWidth }
    : { bottom: panelHeight + HANDLE_HEIGHT };
  useMapPadding(isOverMap ? coveredArea : {});

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.container, { width }]}
      onLayout={({ nativeEvent }) => setParentHeight(nativeEvent.layout.height || frame.height)}
    >
      <Sheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SHEET_SPRING}
        enablePanDownToClose
        // Only the handle drags: a finger that slips on a button in a moving car must not close the sheet.
        enableContentPanningGesture={false}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetView>
          <View
            role="region"
            aria-label={title}
            onAccessibilityEscape={onClose}
            onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height || panelHeight)}
            style={{
              maxHeight,
              paddingLeft: insets.left,
              paddingBottom: insets.bottom + SPACING.md,
            }}
          >
            {!isTitleHidden && (
              <View style={styles.header}>
                <View style={styles.titles}>
                  <Typography
                    role="heading"
                    variant={title.length > LONG_TITLE_LENGTH ? 'subtitle' : 'title'}
                    numberOfLines={4}
                    maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                  >
                    {title}
                  </Typography>
                  {!!subtitle && (
                    <Typography variant="detail" color="supportingText">
                      {subtitle}
                    </Typography>
                  )}
                </View>
                <IconButton
                  icon="close"
                  size="driving"
                  color="supportingText"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
            )}
            <ScrollView
              tabIndex={isOverflowing ? 0 : undefined}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
              onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
            >
              {children}
            </ScrollView>
            {footer && isOverflowing && (
              <View style={styles.footerEdge}>
                <Divider />
              </View>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </BottomSheetView>
      </Sheet>
    </View>
  );
}

function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.cardBackground,
    boxShadow: `0 -${SPACING.xxs}px ${SPACING.md}px ${colors.sheetShadow}`,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleIndicator: {
    width: SPACING.xl,
    height: SPACING.xxs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.dividerLine,
  },
  header: {
    flexDirection: 'row',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xxs,
  },
  titles: { flex: 1, justifyContent: 'center', paddingTop: SPACING.xxs, paddingBottom: SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  // It takes no height, so that showing it cannot change whether the content overflows.
  footerEdge: { height: 0 },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
}));
