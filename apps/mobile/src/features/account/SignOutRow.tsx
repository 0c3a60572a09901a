import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ui/ConfirmationDialog.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { useSignOut } from '../../hooks/account/useAccountMutations.ts';

export function SignOutRow() {
  const { t } = useTranslation();
  const { requestSignOut, isPending, needsConfirmation, confirmSignOut, cancelSignOut } =
    useSignOut();
  return (
    <>
      <ListItem
        icon="log-out-outline"
        title={t('account.signOut')}
        subtitle={t(isPending ? 'account.sync.syncing' : 'account.signOutNote')}
        onPress={requestSignOut}
      />
      {needsConfirmation && (
        <ConfirmationDialog
          title={t('account.unsyncedTitle')}
          message={t('account.unsyncedMessage')}
          confirmLabel={t('account.signOutAnyway')}
          isDestructive
          onConfirm={confirmSignOut}
          onCancel={cancelSignOut}
        />
      )}
    </>
  );
}
