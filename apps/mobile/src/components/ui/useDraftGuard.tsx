import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextDraft } from '../../hooks/app/useTextDraft.tsx';
import { useIsGuidanceOpen } from '../../hooks/guidance/useIsGuidanceOpen.ts';
import { useIsMoving } from '../../hooks/location/useIsMoving.ts';
import { ConfirmationButtons } from './ConfirmationButtons.tsx';
import type { SheetProps } from './SheetPanel.tsx';

/**
 * Returns the props of the panel to show: `sheet`, or the question that closing it with unsaved text
 * raises. A driver is not asked: the sheet closes and `draft` is kept.
 */
export function useDraftGuard(sheet: SheetProps, draft: TextDraft | undefined): SheetProps {
  const { t } = useTranslation();
  const isGuidanceOpen = useIsGuidanceOpen();
  const isDriving = useIsMoving() || isGuidanceOpen;
  const [isConfirming, setIsConfirming] = useState(false);
  if (!draft) return sheet;

  const discardDraft = () => {
    draft.clearDraft();
    sheet.onClose();
  };
  // The question replaces the content of the same modal: iOS cannot swap one modal for another.
  if (isConfirming) {
    const resumeEditing = () => setIsConfirming(false);
    return {
      title: t('common.unsavedText.title'),
      onClose: resumeEditing,
      footer: (
        <ConfirmationButtons
          confirmLabel={t('common.unsavedText.discard')}
          cancelLabel={t('common.unsavedText.keepEditing')}
          isDestructive
          onConfirm={discardDraft}
          onCancel={resumeEditing}
        />
      ),
    };
  }
  if (!draft.hasUnsavedText) return { ...sheet, onClose: discardDraft };
  return isDriving ? sheet : { ...sheet, onClose: () => setIsConfirming(true) };
}
