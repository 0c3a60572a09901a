import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ui/ConfirmationDialog.tsx';
import { useBackgroundGuidance } from '../../hooks/guidance/useBackgroundGuidance.ts';
import { useGuidanceActions } from '../../hooks/guidance/useGuidanceActions.ts';
import { useIsGuidanceOpen } from '../../hooks/guidance/useIsGuidanceOpen.ts';
import { useResumeOffer } from '../../hooks/guidance/useResumeOffer.ts';
import { useSpeedSharingQuestion } from '../../hooks/traffic/useSpeedSharingQuestion.ts';
import { DrivingSizes } from './DrivingSizes.tsx';

/**
 * Asks the questions around the start of a drive, one at a time. They share one mounted dialog,
 * because iOS cannot present a modal while another is being dismissed.
 */
export function GuidancePrompts() {
  return (
    <DrivingSizes>
      <PendingQuestion />
    </DrivingSizes>
  );
}

function PendingQuestion() {
  const { t } = useTranslation();
  const isGuidanceOpen = useIsGuidanceOpen();
  const resumeOffer = useResumeOffer();
  const { resumeTrip, discardResumableTrip } = useGuidanceActions();
  const background = useBackgroundGuidance();
  const speedSharing = useSpeedSharingQuestion();

  if (resumeOffer.trip && !resumeOffer.isDismissed) {
    const destination = resumeOffer.trip.destination.name;
    return (
      <ConfirmationDialog
        title={t('guidance.resumeOffer.title')}
        message={t('guidance.resumeOffer.message', { destination })}
        confirmLabel={t('guidance.resumeOffer.confirm')}
        cancelLabel={t('guidance.resumeOffer.cancel')}
        onConfirm={resumeTrip}
        onCancel={discardResumableTrip}
        onDismiss={resumeOffer.dismissOffer}
      />
    );
  }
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
