import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../app/useRuntime.ts';
import { useToast } from '../app/useToast.ts';

export const useCodeRequest = () => useMutation({ mutationFn: useServices().auth.requestCode });
export const useCodeVerification = () => useMutation({ mutationFn: useServices().auth.verifyCode });
export const useNicknameUpdate = () => useMutation({ mutationFn: useServices().auth.setNickname });
export const useManualSync = () => useMutation({ mutationFn: useServices().sync.syncNow });

export function useSignOut() {
  const { auth } = useServices();
  const {
    mutate,
    data: isSignedOut,
    isPending,
    reset,
  } = useMutation({ mutationFn: auth.signOutIfSynced });
  return {
    requestSignOut: () => mutate(),
    isPending,
    /** Signing out would lose changes. */
    needsConfirmation: isSignedOut === false,
    confirmSignOut: auth.signOut,
    cancelSignOut: reset,
  };
}

export function useAccountDeletion() {
  const { t } = useTranslation();
  const showToast = useToast();
  return useMutation({
    mutationFn: useServices().auth.deleteAccount,
    onSuccess: () => showToast(t('account.deleted')),
  });
}
