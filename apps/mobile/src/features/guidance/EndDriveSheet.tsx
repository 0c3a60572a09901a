import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useGuidanceActions } from '../../hooks/guidance/useGuidanceActions.ts';
import { useTrip } from '../../hooks/guidance/useTrip.ts';
import { DrivingSheet } from './DrivingSheet.tsx';

export function EndDriveSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const destination = useTrip()?.destination.name;
  const { endGuidance } = useGuidanceActions();

  return (
    <DrivingSheet
      title={t('guidance.endDialog.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('guidance.endDialog.confirm')}
            variant="destructive"
            onPress={endGuidance}
          />
          {/* It opens where End was, so that a double tap keeps the drive. */}
          <Button label={t('guidance.endDialog.cancel')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Typography color="supportingText">
        {t('guidance.endDialog.message', { destination })}
      </Typography>
    </DrivingSheet>
  );
}
