import { BORDER_WIDTH, RADIUS, SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { useIsParkingAvailable } from '../../hooks/guidance/useIsParkingAvailable.ts';
import { useChangeSettings, useSetting } from '../../hooks/settings/useSettings.ts';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { ReportIncidentButton } from '../incidents/ReportIncidentButton.tsx';
import type { CameraMode } from './camera/useCameraMode.ts';
import { Speedometer } from './Speedometer.tsx';

interface GuidanceControlsProps {
  cameraMode: CameraMode;
  onRecenter: () => void;
  onShowOverview: () => void;
  onOpenParking: () => void;
}

export function GuidanceControls({
  cameraMode,
  onRecenter,
  onShowOverview,
  onOpenParking,
}: GuidanceControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const voiceOn = useSetting('voiceOn');
  const voiceIcon = useSetting('alertsOnly') ? 'notifications-outline' : 'volume-high-outline';
  const changeSettings = useChangeSettings();
  const isParkingAvailable = useIsParkingAvailable();
  const isOverview = cameraMode === 'overview';

  return (
    <View style={styles.controls}>
      <View style={[styles.column, styles.leftColumn]}>
        {isParkingAvailable && (
          <IconButton
            icon="parking"
            label={t('parking.open')}
            variant="primary"
            size="driving"
            onPress={onOpenParking}
          />
        )}
        <View style={styles.bottomRow}>
          <Speedometer />
          {cameraMode === 'manual' && (
            <Button
              label={t('guidance.recenter')}
              variant="text"
              onPress={onRecenter}
              style={styles.recenterButton}
            />
          )}
        </View>
      </View>
      <View style={styles.column}>
        <IconButton
          icon={voiceOn ? voiceIcon : 'volume-mute-outline'}
          label={t(voiceOn ? 'guidance.mute' : 'guidance.unmute')}
          variant="floating"
          size="driving"
          onPress={() => changeSettings({ voiceOn: !voiceOn })}
        />
        <IconButton
          icon={isOverview ? 'navigate' : 'git-branch-outline'}
          color={isOverview ? 'selectionForeground' : 'bodyText'}
          label={t(isOverview ? 'guidance.recenter' : 'guidance.overview')}
          variant="floating"
          size="driving"
          onPress={isOverview ? onRecenter : onShowOverview}
        />
        <ReportIncidentButton size="driving" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  controls: {
    // The map's credits are in its bottom corners, and must stay visible.
    paddingBottom: SPACING.xl,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { alignItems: 'flex-start', gap: SPACING.xs, pointerEvents: 'box-none' },
  leftColumn: { flex: 1 },
  bottomRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  recenterButton: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH.hairline,
    borderColor: colors.dividerLine,
    backgroundColor: colors.cardBackground,
  },
}));
