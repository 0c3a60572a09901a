import { MANEUVER_ICON_SIZE, RADIUS, SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActiveRoute } from '../../hooks/guidance/useActiveRoute.ts';
import { useDrivingStatus } from '../../hooks/guidance/useDrivingStatus.ts';
import { useRouteProgress } from '../../hooks/guidance/useRouteProgress.ts';
import { useSessionState } from '../../hooks/guidance/useSessionState.ts';
import { useTrip } from '../../hooks/guidance/useTrip.ts';
import { useLanguage, useSetting } from '../../hooks/settings/useSettings.ts';
import { createStylesHook, useTheme } from '../../hooks/theme/useTheme.ts';
import { DrivingText } from './DrivingText.tsx';
import { DirectionIcon } from './icons/DirectionIcon.tsx';
import { ManeuverIcon } from './icons/ManeuverIcon.tsx';
import { LaneIndicator } from './LaneIndicator.tsx';
import { getPanelContent } from './panel-content.ts';

export function ManeuverPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { headerText } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const textFormat = { t, language: useLanguage(), units: useSetting('units') };
  const route = useActiveRoute();
  const trip = useTrip();
  const progress = useRouteProgress();
  const hasArrived = useSessionState() === 'arrived';
  const vehicleHeadingDeg = useDrivingStatus()?.vehicle.headingDeg ?? 0;
  if (!route || !trip || !progress) return null;

  const { icon, headline, label, accessibilityLabel, lanes, followingStep } = getPanelContent(
    { route, trip, progress, hasArrived, vehicleHeadingDeg },
    textFormat,
  );

  return (
    <View
      role="region"
      aria-label={t('guidance.nextManeuver')}
      style={[
        styles.panel,
        { paddingTop: insets.top + SPACING.md, paddingLeft: Math.max(insets.left, SPACING.gutter) },
      ]}
    >
      <View accessible role="group" aria-label={accessibilityLabel} style={styles.maneuver}>
        {typeof icon === 'number' ? (
          <DirectionIcon angleDeg={icon} size={MANEUVER_ICON_SIZE.next} color={headerText} />
        ) : (
          <ManeuverIcon step={icon} size={MANEUVER_ICON_SIZE.next} color={headerText} />
        )}
        <View style={styles.text}>
          <View style={styles.headline}>
            <DrivingText
              variant={hasArrived && !trip.parkingTarget ? 'title' : 'headline'}
              color="headerText"
            >
              {headline}
            </DrivingText>
            {followingStep && (
              <View style={styles.followingManeuver}>
                <DrivingText variant="detail" weight="medium" color="headerSupportingText">
                  {t('guidance.then')}
                </DrivingText>
                <ManeuverIcon
                  step={followingStep}
                  size={MANEUVER_ICON_SIZE.following}
                  color={headerText}
                />
              </View>
            )}
          </View>
          <DrivingText
            variant="subtitle"
            color="headerSupportingText"
            numberOfLines={lanes ? 2 : 3}
          >
            {label}
          </DrivingText>
        </View>
      </View>
      {lanes && <LaneIndicator lanes={lanes} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    gap: SPACING.sm,
    paddingRight: SPACING.gutter,
    paddingBottom: SPACING.gutter,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    backgroundColor: colors.headerBackground,
  },
  maneuver: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  followingManeuver: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.headerInsetBackground,
  },
}));
