import { MANEUVER_ICON_SIZE, RADIUS, SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Typography } from '../../components/ui/Typography.tsx';
import { useActiveRoute } from '../../hooks/guidance/useActiveRoute.ts';
import { useDrivingStatus } from '../../hooks/guidance/useDrivingStatus.ts';
import { useRouteProgress } from '../../hooks/guidance/useRouteProgress.ts';
import { useSessionState } from '../../hooks/guidance/useSessionState.ts';
import { useTrip } from '../../hooks/guidance/useTrip.ts';
import { useLanguage, useSetting } from '../../hooks/settings/useSettings.ts';
import { createStylesHook, useTheme } from '../../hooks/theme/useTheme.ts';
import { DirectionIcon } from './icons/DirectionIcon.tsx';
import { ManeuverIcon } from './icons/ManeuverIcon.tsx';
import { LaneIndicator } from './LaneIndicator.tsx';
import { getPanelContent } from './panel-content.ts';

/** With `isCompact`, it is smaller and has no lanes, to leave room for a sheet and the car. */
export function ManeuverPanel({ isCompact }: { isCompact: boolean }) {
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
  const iconSize = MANEUVER_ICON_SIZE[isCompact ? 'compact' : 'next'];
  const isHeadlineText = hasArrived && !trip.parkingTarget;

  return (
    <View
      role="region"
      aria-label={t('guidance.nextManeuver')}
      style={[
        styles.panel,
        { paddingTop: insets.top + SPACING.xs, paddingLeft: Math.max(insets.left, SPACING.gutter) },
        isCompact && styles.compactPanel,
      ]}
    >
      <View
        accessible
        role="group"
        aria-label={accessibilityLabel}
        style={[styles.maneuver, isCompact && styles.compactManeuver]}
      >
        {typeof icon === 'number' ? (
          <DirectionIcon angleDeg={icon} size={iconSize} color={headerText} />
        ) : (
          <ManeuverIcon step={icon} size={iconSize} color={headerText} />
        )}
        <View style={styles.text}>
          <View style={styles.headline}>
            <Typography
              variant={isCompact || isHeadlineText ? 'title' : 'headline'}
              color="headerText"
            >
              {headline}
            </Typography>
            {followingStep && !isCompact && (
              <View style={styles.followingManeuver}>
                <Typography
                  variant="detail"
                  weight="medium"
                  color="headerSupportingText"
                  maxFontSizeMultiplier={1}
                >
                  {t('guidance.then')}
                </Typography>
                <ManeuverIcon
                  step={followingStep}
                  size={MANEUVER_ICON_SIZE.following}
                  color={headerText}
                />
              </View>
            )}
          </View>
          <Typography
            variant={isCompact ? 'detail' : 'subtitle'}
            weight="medium"
            color="headerSupportingText"
            numberOfLines={lanes && !isCompact ? 2 : 3}
          >
            {label}
          </Typography>
        </View>
      </View>
      {lanes && !isCompact && <LaneIndicator lanes={lanes} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    gap: SPACING.xs,
    paddingRight: SPACING.gutter,
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    backgroundColor: colors.headerBackground,
  },
  maneuver: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  compactPanel: { paddingLeft: SPACING.sm, paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  compactManeuver: { gap: SPACING.xs },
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
