import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ui/ConfirmationDialog.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { useAccountDeletion } from '../../hooks/account/useAccountMutations.ts';
import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import { useToast } from '../../hooks/app/useToast.ts';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const deletion = useAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function showError(error: unknown) {
    setIsConfirming(false);
    showToast(getErrorMessage(error), 'error');
  }

  return (
    <>
      <ListItem
        icon="trash-outline"
        isDestructive
        title={t('account.deleteAccount')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage')}
          confirmLabel={t('account.deleteConfirm')}
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(undefined, { onError: showError })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
