import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ui/ConfirmationDialog.tsx';
import { useModerationAction } from '../../hooks/moderation/useModeration.ts';

interface BulkActionDialogProps {
  type: 'hide_all' | 'revert_all';
  author: { id: string };
  onClose: () => void;
}

export function BulkActionDialog({ type, author, onClose }: BulkActionDialogProps) {
  const { t } = useTranslation();
  const { performAction } = useModerationAction();
  return (
    <ConfirmationDialog
      title={t(`moderation.bulk.${type}.label`)}
      message={t(`moderation.bulk.${type}.message`)}
      confirmLabel={t(`moderation.bulk.${type}.confirm`)}
      isDestructive
      onConfirm={() => {
        performAction({ type, userId: author.id });
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
