import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useModerationAction } from '../../hooks/moderation/useModeration.ts';

interface BulkActionConfirmationProps {
  type: 'hide_all' | 'revert_all';
  author: { id: string };
  onClose: () => void;
}

export function BulkActionConfirmation({ type, author, onClose }: BulkActionConfirmationProps) {
  const { t } = useTranslation();
  const { performAction } = useModerationAction();
  return (
    <>
      <Typography color="supportingText">{t(`moderation.bulk.${type}.message`)}</Typography>
      <Button
        variant="destructive"
        label={t(`moderation.bulk.${type}.confirm`)}
        onPress={() => {
          performAction({ type, userId: author.id });
          onClose();
        }}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
