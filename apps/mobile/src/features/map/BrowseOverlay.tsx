import { useNavigation } from '@react-navigation/native';
import { BORDER_WIDTH, FIELD_HEIGHT, RADIUS, SPACING } from '@virage/theme';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectivityNotice } from '../../components/ui/ConnectivityNotice.tsx';
import { Icon } from '../../components/ui/Icon.tsx';
import { Touchable } from '../../components/ui/Touchable.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useMapPadding } from '../../hooks/map/useMapPadding.ts';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { FavoriteChips } from '../favorites/FavoriteChips.tsx';
import { ResumeDriveChip } from '../guidance/ResumeDriveChip.tsx';
import { ReportIncidentButton } from '../incidents/ReportIncidentButton.tsx';
import { TrafficToggle } from '../traffic/TrafficToggle.tsx';
import { LocateButton } from './LocateButton.tsx';
import { LocationNotice } from './LocationNotice.tsx';

interface BrowseOverlayProps {
  /** Without them, only the notices are drawn. */
  hasControls?: boolean;
  hasFavorites?: boolean;
  /** Replaces the connectivity notice. */
  children?: ReactNode;
}

/** The controls of the Map when nothing is open on it. */
export function BrowseOverlay({
  hasControls = true,
  hasFavorites = true,
  children,
}: BrowseOverlayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [topHeight, setTopHeight] = useState(0);
  useMapPadding({ top: topHeight });

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.overlay, { left: insets.left, right: insets.right }]}
    >
      <View
        style={[styles.top, { paddingTop: insets.top + SPACING.xs }]}
        onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
      >
        {hasControls && (
          <>
            <Touchable
              aria-label={t('map.searchPrompt')}
              onPress={() => navigation.navigate('Search')}
              style={styles.searchBar}
            >
              <Icon name="search" />
              <Typography color="supportingText">{t('map.searchPrompt')}</Typography>
            </Touchable>
            {hasFavorites && <FavoriteChips leading={<ResumeDriveChip />} />}
          </>
        )}
        <View style={styles.notices}>
          <LocationNotice />
          {children ?? <ConnectivityNotice />}
        </View>
      </View>
      {hasControls && (
        <View style={styles.buttons}>
          <LocateButton />
          <TrafficToggle />
          <ReportIncidentButton size="driving" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { pointerEvents: 'box-none' },
  top: { gap: SPACING.xs, pointerEvents: 'box-none' },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: FIELD_HEIGHT,
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.hairline,
    borderColor: colors.dividerLine,
    backgroundColor: colors.cardBackground,
  },
  notices: { gap: SPACING.xs, marginHorizontal: SPACING.gutter },
  // The column grows upwards from the corner, and wraps to the left where the screen is low.
  buttons: {
    flex: 1,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.xl,
    pointerEvents: 'box-none',
  },
}));
