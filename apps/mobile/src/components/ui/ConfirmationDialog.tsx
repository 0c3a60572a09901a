import { BottomSheet } from './BottomSheet.tsx';
import { ConfirmationButtons, type ConfirmationButtonsProps } from './ConfirmationButtons.tsx';
import { Typography } from './Typography.tsx';

interface ConfirmationDialogProps extends ConfirmationButtonsProps {
  title: string;
  message?: string;
  /** For Back, Close and the backdrop, where `onCancel` does more than close the sheet. */
  onDismiss?: () => void;
}

export function ConfirmationDialog({
  title,
  message,
  onDismiss,
  ...buttonProps
}: ConfirmationDialogProps) {
  return (
    <BottomSheet
      isModal
      title={title}
      onClose={onDismiss ?? buttonProps.onCancel}
      footer={<ConfirmationButtons {...buttonProps} />}
    >
      {!!message && <Typography color="supportingText">{message}</Typography>}
    </BottomSheet>
  );
}
