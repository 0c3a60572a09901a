import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ui/ConfirmationDialog.tsx';
import { useBackgroundGuidance } from '../../hooks/guidance/useBackgroundGuidance.ts';
import { useIsGuidanceOpen } from '../../hooks/guidance/useIsGuidanceOpen.ts';
import { useResumableTrip } from '../../hooks/guidance/useResumableTrip.ts';
import { useSpeedSharingQuestion } from '../../hooks/traffic/useSpeedSharingQuestion.ts';
import { ResumeOffer } from './ResumeOffer.tsx';

/**
 * Asks the questions around the start of a drive, one at a time. They share one mounted dialog,
 * because iOS cannot present a modal while another is being dismissed.
 */
export function GuidancePrompts() {
  const { t } = useTranslation();
  const isGuidanceOpen = useIsGuidanceOpen();
  const resumableTrip = useResumableTrip();
  const background = useBackgroundGuidance();
  const speedSharing = useSpeedSharingQuestion();

  if (resumableTrip) return <ResumeOffer destinationName={resumableTrip.destination.name} />;
  if (background.isOfferPending) {
    return (
      <ConfirmationDialog
        title={t('guidance.backgroundOffer.title')}
        message={t('guidance.backgroundOffer.message')}
        confirmLabel={t('guidance.backgroundOffer.confirm')}
        cancelLabel={t('common.notNow')}
        onConfirm={background.acceptOffer}
        onCancel={background.declineOffer}
      />
    );
  }
  if (isGuidanceOpen && speedSharing.isPending) {
    return (
      <ConfirmationDialog
        title={t('guidance.speedSharing.title')}
        message={t('guidance.speedSharing.message')}
        confirmLabel={t('guidance.speedSharing.confirm')}
        cancelLabel={t('guidance.speedSharing.cancel')}
        onConfirm={() => speedSharing.answerQuestion(true)}
        onCancel={() => speedSharing.answerQuestion(false)}
      />
    );
  }
  return null;
}
