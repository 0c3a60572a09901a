import { SIDE_PANEL_WIDTH } from '@virage/theme';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomSheet } from '../../components/ui/BottomSheet.tsx';
import type { SheetProps } from '../../components/ui/SheetPanel.tsx';
import { useIsGuidanceOpen } from '../../hooks/guidance/useIsGuidanceOpen.ts';

/**
 * During guidance, a sheet that leaves the next manoeuvre in view: it dims nothing, and in landscape
 * it opens opposite the manoeuvre panel. At other times it is modal.
 */
export function DrivingSheet({ isModal, ...sheetProps }: SheetProps & { isModal?: boolean }) {
  const isGuidanceOpen = useIsGuidanceOpen();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  if (isModal || !isGuidanceOpen) return <BottomSheet isModal {...sheetProps} />;

  const left = width > height ? width - insets.right - SIDE_PANEL_WIDTH : 0;
  return (
    <View style={[StyleSheet.absoluteFill, styles.container, { left }]}>
      <SafeAreaInsetsContext value={{ ...insets, left: 0 }}>
        <BottomSheet {...sheetProps} />
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });
