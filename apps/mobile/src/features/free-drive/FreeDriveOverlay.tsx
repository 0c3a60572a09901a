import { SPACING } from '@virage/theme';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectivityNotice } from '../../components/ui/ConnectivityNotice.tsx';
import { useIsLandscape } from '../../components/ui/useIsLandscape.ts';
import { useIsIncidentSheetOpen } from '../../hooks/incidents/useMapIncidents.ts';
import { useMapFollowing } from '../../hooks/map/useMapFollowing.ts';
import { AutomaticRecenter } from '../guidance/camera/AutomaticRecenter.tsx';
import { FollowingCamera } from '../guidance/camera/FollowingCamera.tsx';
import { RoadBanners } from '../guidance/RoadBanners.tsx';
import { Speedometer } from '../guidance/Speedometer.tsx';
import { BrowseOverlay } from '../map/BrowseOverlay.tsx';

/** The Map's own controls with a driver's, while the car moves without a destination. */
export function FreeDriveOverlay() {
  const { left } = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const { isFollowing, setFollowing } = useMapFollowing();
  const isSheetOpen = useIsIncidentSheetOpen();

  return (
    <>
      {isFollowing ? (
        <FollowingCamera />
      ) : (
        <AutomaticRecenter onRecenter={() => setFollowing(true)} />
      )}
      {/* In landscape the favorites would push a warning onto the speedometer. */}
      <BrowseOverlay hasControls={!isSheetOpen} hasFavorites={!isLandscape}>
        <RoadBanners isSingle isSheetOpen={isSheetOpen} notice={<ConnectivityNotice />} />
      </BrowseOverlay>
      {!isSheetOpen && (
        <View style={[styles.speedometer, { left }]}>
          <Speedometer />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Clears the map provider's logo.
  speedometer: { position: 'absolute', bottom: SPACING.xl, marginLeft: SPACING.md },
});
