import { convertSpeed } from '@virage/i18n';
import { BORDER_WIDTH, DENSE_MAX_FONT_SCALE, RADIUS, SPACING, SPEED_SIGN } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MaxFontScaleContext } from '../../components/ui/font-scale.ts';
import { Icon } from '../../components/ui/Icon.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useDrivingStatus } from '../../hooks/guidance/useDrivingStatus.ts';
import { useSetting } from '../../hooks/settings/useSettings.ts';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';

export function Speedometer() {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useSetting('units');
  const status = useDrivingStatus();
  if (!status) return null;

  const { vehicle, signal, speedLimitKmh, isSpeeding } = status;
  const unit = t(`guidance.speed.unit.${units}`);
  const speed = signal === 'good' ? convertSpeed(vehicle.speedKmh, units) : '–';
  const speedLimit = speedLimitKmh === undefined ? undefined : convertSpeed(speedLimitKmh, units);

  return (
    <View style={[styles.speedometer, isSpeeding && styles.speeding]}>
      <View
        accessible
        role="img"
        aria-label={t(isSpeeding ? 'guidance.speed.overLimit' : 'guidance.speed.current', {
          speed,
          unit,
        })}
        style={styles.speed}
      >
        <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
          <Typography variant="title" color={isSpeeding ? 'errorForeground' : 'bodyText'}>
            {speed}
          </Typography>
          {isSpeeding ? (
            <Icon name="warning" size="small" color="errorForeground" />
          ) : (
            <Typography variant="footnote" color="supportingText">
              {unit}
            </Typography>
          )}
        </MaxFontScaleContext>
      </View>
      {speedLimit !== undefined && (
        <View
          accessible
          role="img"
          aria-label={t('guidance.speed.limit', { speed: speedLimit, unit })}
          style={styles.sign}
        >
          <Typography variant="subtitle" color="speedSignText" maxFontSizeMultiplier={1}>
            {speedLimit}
          </Typography>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  speedometer: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xxs,
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH.hairline,
    borderColor: colors.dividerLine,
    backgroundColor: colors.cardBackground,
  },
  speeding: { borderColor: colors.trafficJam, backgroundColor: colors.errorBackground },
  speed: {
    minWidth: SPEED_SIGN.size,
    minHeight: SPEED_SIGN.size,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sign: {
    width: SPEED_SIGN.size,
    height: SPEED_SIGN.size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: SPEED_SIGN.borderWidth,
    borderColor: colors.trafficJam,
    backgroundColor: colors.speedSignBackground,
  },
}));
