import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/ui/BottomSheet.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useGuidanceActions } from '../../hooks/guidance/useGuidanceActions.ts';

/** Closing the sheet, as with the back button, keeps the stored drive. Only its own button ends it. */
export function ResumeOffer({ destinationName }: { destinationName: string }) {
  const { t } = useTranslation();
  const { resumeTrip, discardResumableTrip } = useGuidanceActions();
  const [isClosed, setIsClosed] = useState(false);
  if (isClosed) return null;

  return (
    <BottomSheet
      isModal
      title={t('guidance.resumeOffer.title')}
      onClose={() => setIsClosed(true)}
      footer={
        <>
          <Button label={t('guidance.resumeOffer.confirm')} size="driving" onPress={resumeTrip} />
          <Button
            label={t('guidance.resumeOffer.cancel')}
            variant="secondary"
            size="driving"
            onPress={discardResumableTrip}
          />
        </>
      }
    >
      <Typography color="supportingText">
        {t('guidance.resumeOffer.message', { destination: destinationName })}
      </Typography>
    </BottomSheet>
  );
}
