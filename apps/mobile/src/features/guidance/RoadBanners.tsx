import { useIsFocused } from '@react-navigation/native';
import { DENSE_MAX_FONT_SCALE, SPACING, TOUCH_TARGET } from '@virage/theme';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '../../components/ui/font-scale.ts';
import { TOAST_ICONS } from '../../components/ui/Toast.tsx';
import { useVisibleToast } from '../../hooks/app/useToast.ts';
import { RoadWarning } from './RoadWarning.tsx';
import { WarningBanner } from './WarningBanner.tsx';

/** Three lines of text, with the banner's margin. */
const MAX_NOTICE_HEIGHT = 80;

interface RoadBannersProps {
  notice?: ReactNode;
  /** Shows only the first of the toast, the warning and `notice`. */
  isSingle?: boolean;
  /** Leaves room for a single banner without buttons. */
  isSheetOpen: boolean;
  /** The height above the map's buttons. A notice that may reach them leaves their column free. */
  freeHeight?: number;
}

/** The messages above the road. Toasts join them, so that none covers the speed or the arrival time. */
export function RoadBanners(props: RoadBannersProps) {
  // A screen that covers the Map needs its toasts drawn by the app's own view.
  if (!useIsFocused()) return null;
  return (
    <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
      <BannerStack {...props} />
    </MaxFontScaleContext>
  );
}

function BannerStack({ notice, isSingle, isSheetOpen, freeHeight = Infinity }: RoadBannersProps) {
  const toast = useVisibleToast('road');
  const [warningHeight, setWarningHeight] = useState(0);
  const tone = toast?.tone ?? 'accent';
  const toastBanner = toast && (
    <WarningBanner isMinor icon={TOAST_ICONS[tone]} tone={tone} message={toast.message} />
  );

  if (isSingle || isSheetOpen)
    return toastBanner ?? <RoadWarning hasVotes={!isSheetOpen} fallback={notice} />;
  return (
    <>
      <View onLayout={({ nativeEvent }) => setWarningHeight(nativeEvent.layout.height)}>
        <RoadWarning hasVotes />
      </View>
      <View style={warningHeight + MAX_NOTICE_HEIGHT > freeHeight && styles.besideButtons}>
        {toastBanner ?? notice}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  besideButtons: { marginRight: TOUCH_TARGET.driving + SPACING.xs },
});
