import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet.tsx';
import { Button } from './Button.tsx';
import { Typography } from './Typography.tsx';

interface ConfirmationDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The confirmed action is running. */
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** For Back, Close and the backdrop, where `onCancel` does more than close the sheet. */
  onDismiss?: () => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  onDismiss = onCancel,
}: ConfirmationDialogProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isModal
      title={title}
      onClose={onDismiss}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            size="driving"
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            size="driving"
            onPress={onCancel}
          />
        </>
      }
    >
      {!!message && <Typography color="supportingText">{message}</Typography>}
    </BottomSheet>
  );
}
