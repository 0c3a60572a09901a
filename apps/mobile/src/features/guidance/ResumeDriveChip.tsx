import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/ui/Chip.tsx';
import { useResumeOffer } from '../../hooks/guidance/useResumeOffer.ts';

/** Reopens an offer to resume that was closed without an answer. */
export function ResumeDriveChip() {
  const { t } = useTranslation();
  const { trip, isDismissed, reopenOffer } = useResumeOffer();
  if (!trip || !isDismissed) return null;
  return (
    <Chip
      variant="floating"
      isPrimary
      icon="play"
      label={t('guidance.resumeOffer.confirm')}
      onPress={reopenOffer}
    />
  );
}
