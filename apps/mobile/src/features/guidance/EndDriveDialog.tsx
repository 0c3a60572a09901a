import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ui/ConfirmationDialog.tsx';
import { useTrip } from '../../hooks/guidance/useTrip.ts';

export function EndDriveDialog(props: { onConfirm: () => void; onCancel: () => void }) {
  const { t } = useTranslation();
  const trip = useTrip();
  return (
    <ConfirmationDialog
      {...props}
      isDestructive
      title={t('guidance.endDialog.title')}
      message={trip && t('guidance.endDialog.message', { destination: trip.destination.name })}
      confirmLabel={t('guidance.endDialog.confirm')}
      cancelLabel={t('guidance.endDialog.cancel')}
    />
  );
}
