import { formatStepLabel } from '@virage/i18n';
import { ICON_SIZE, RADIUS, SPACING } from '@virage/theme';
import { View } from 'react-native';

import { useRouteProgress } from '../../hooks/guidance/useRouteProgress.ts';
import { useSessionState } from '../../hooks/guidance/useSessionState.ts';
import { useDistanceFormatter } from '../../hooks/settings/useDistanceFormatter.ts';
import { useLanguage } from '../../hooks/settings/useSettings.ts';
import { createStylesHook, useTheme } from '../../hooks/theme/useTheme.ts';
import { DrivingText } from '../guidance/DrivingText.tsx';
import { ManeuverIcon } from '../guidance/icons/ManeuverIcon.tsx';

/** Keeps the next manoeuvre in view while a chat covers Guidance. Draws nothing off a route. */
export function NextManeuverBar() {
  const styles = useStyles();
  const { colors } = useTheme();
  const language = useLanguage();
  const formatLength = useDistanceFormatter();
  const progress = useRouteProgress();
  const isGuiding = useSessionState() === 'guiding';
  if (!isGuiding || !progress || progress.pathToRoute) return null;

  return (
    <View accessible style={styles.bar}>
      <ManeuverIcon step={progress.nextStep} size={ICON_SIZE.huge} color={colors.headerText} />
      <DrivingText variant="title" color="headerText">
        {formatLength(progress.distanceToStepM)}
      </DrivingText>
      <DrivingText color="headerSupportingText" numberOfLines={1} style={styles.label}>
        {formatStepLabel(progress.nextStep, language, progress.arrivalDetails)}
      </DrivingText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerInsetBackground,
  },
  label: { flex: 1 },
}));
