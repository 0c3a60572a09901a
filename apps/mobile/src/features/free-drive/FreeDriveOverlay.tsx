import { FIELD_HEIGHT, SIDE_PANEL_WIDTH, SPACING, TOUCH_TARGET } from '@virage/theme';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapFollowing } from '../../hooks/map/useMapFollowing.ts';
import { AutomaticRecenter } from '../guidance/camera/AutomaticRecenter.tsx';
import { FollowingCamera } from '../guidance/camera/FollowingCamera.tsx';
import { RoadWarning } from '../guidance/RoadWarning.tsx';
import { Speedometer } from '../guidance/Speedometer.tsx';

/** Joins the Map's own controls while the car moves without a destination. */
export function FreeDriveOverlay() {
  const { top, left, right } = useSafeAreaInsets();
  const { isFollowing, setFollowing } = useMapFollowing();

  return (
    <>
      {isFollowing ? (
        <FollowingCamera />
      ) : (
        <AutomaticRecenter onRecenter={() => setFollowing(true)} />
      )}
      <View style={[styles.overlay, { top, left, right }]}>
        <View style={styles.warning}>
          <RoadWarning />
        </View>
        <Speedometer />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Clears the search bar and the favorite chips above, and the map provider's logo below.
  overlay: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingTop: FIELD_HEIGHT + TOUCH_TARGET.standard + SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xl,
    pointerEvents: 'box-none',
  },
  warning: {
    width: '100%',
    maxWidth: SIDE_PANEL_WIDTH + 2 * SPACING.gutter,
    pointerEvents: 'box-none',
  },
});
