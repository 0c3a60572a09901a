import { formatStepLabel } from '@virage/i18n';
import { DENSE_MAX_FONT_SCALE, ICON_SIZE, RADIUS, SPACING } from '@virage/theme';
import { View } from 'react-native';

import { Typography } from '../../components/ui/Typography.tsx';
import { useRouteProgress } from '../../hooks/guidance/useRouteProgress.ts';
import { useSessionState } from '../../hooks/guidance/useSessionState.ts';
import { useDistanceFormatter } from '../../hooks/settings/useDistanceFormatter.ts';
import { useLanguage } from '../../hooks/settings/useSettings.ts';
import { createStylesHook, useTheme } from '../../hooks/theme/useTheme.ts';
import { DrivingSizes } from '../guidance/DrivingSizes.tsx';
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
    <DrivingSizes>
      <View accessible style={styles.bar}>
        <ManeuverIcon step={progress.nextStep} size={ICON_SIZE.huge} color={colors.headerText} />
        <Typography variant="title" color="headerText">
          {formatLength(progress.distanceToStepM)}
        </Typography>
        <Typography
          variant="detail"
          color="headerSupportingText"
          numberOfLines={2}
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
          style={styles.label}
        >
          {formatStepLabel(progress.nextStep, language, progress.arrivalDetails)}
        </Typography>
      </View>
    </DrivingSizes>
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
