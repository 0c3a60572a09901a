import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton.tsx';
import { useIsParkingAvailable } from '../../hooks/guidance/useIsParkingAvailable.ts';
import { useChangeSettings, useSetting } from '../../hooks/settings/useSettings.ts';
import { ReportIncidentButton } from '../incidents/ReportIncidentButton.tsx';
import type { CameraMode } from './camera/useCameraMode.ts';
import { FloatingButton } from './FloatingButton.tsx';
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
  const voiceOn = useSetting('voiceOn');
  const voiceIcon = useSetting('alertsOnly') ? 'notifications-outline' : 'volume-high-outline';
  const changeSettings = useChangeSettings();
  const isParkingAvailable = useIsParkingAvailable();
  const isOverview = cameraMode === 'overview';

  return (
    <View style={styles.controls}>
      <View style={[styles.column, styles.leftColumn]}>
        {cameraMode !== 'following' && (
          <FloatingButton label={t('guidance.recenter')} icon="navigate" onPress={onRecenter} />
        )}
        {isParkingAvailable && (
          <FloatingButton
            label={t('parking.open')}
            icon="parking"
            isPrimary
            onPress={onOpenParking}
          />
        )}
        <Speedometer />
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
          icon={isOverview ? 'git-branch' : 'git-branch-outline'}
          color={isOverview ? 'selectionForeground' : 'bodyText'}
          label={t('guidance.overview')}
          variant="floating"
          size="driving"
          onPress={isOverview ? onRecenter : onShowOverview}
        />
        <ReportIncidentButton size="driving" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { alignItems: 'flex-start', gap: SPACING.sm, pointerEvents: 'box-none' },
  // The map draws its provider's logo in this corner, and it must stay visible.
  leftColumn: { flexShrink: 1, paddingBottom: SPACING.md },
});
