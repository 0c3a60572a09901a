import { emailSchema } from '@virage/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button.tsx';
import { Notice } from '../../components/ui/Notice.tsx';
import { Surface } from '../../components/ui/Surface.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useCodeRequest } from '../../hooks/account/useAccountMutations.ts';
import { useExpiredUser } from '../../hooks/account/useCurrentUser.ts';
import { useHasUnsyncedChanges } from '../../hooks/account/useSyncStatus.ts';
import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import type { TextDraft } from '../../hooks/app/useTextDraft.tsx';
import { addEmailBreakPoint } from './email-text.ts';
import { SignInLayout } from './SignInLayout.tsx';
import { SignOutRow } from './SignOutRow.tsx';

interface EmailStepProps {
  draft: TextDraft;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ draft, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const codeRequest = useCodeRequest();
  const expiredUser = useExpiredUser();
  const hasUnsyncedChanges = useHasUnsyncedChanges();
  const [errorText, setErrorText] = useState<string>();
  const email = emailSchema.safeParse(draft.text).data;

  function requestCode() {
    setErrorText(email ? undefined : t('account.emailInvalid'));
    if (!email || codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => setErrorText(getErrorMessage(error)),
    });
  }

  return (
    <SignInLayout
      title={t('account.signInTitle')}
      message={t(expiredUser ? 'account.sync.expired' : 'account.benefits')}
      footer={
        expiredUser ? (
          <Surface hasDividers>
            <SignOutRow />
          </Surface>
        ) : (
          <Typography variant="detail" color="supportingText" align="center">
            {t('account.emailNote')}
          </Typography>
        )
      }
    >
      <TextField
        label={t('account.email')}
        icon="mail-outline"
        value={draft.text}
        errorText={errorText}
        placeholder={t('account.emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={(text) => {
          draft.setText(text);
          setErrorText(undefined);
        }}
        onSubmitEditing={requestCode}
      />
      {expiredUser && hasUnsyncedChanges && !!email && email !== expiredUser.email && (
        <Notice
          message={t('account.otherAccountWarning', {
            email: addEmailBreakPoint(expiredUser.email),
          })}
        />
      )}
      <Button
        label={t('account.sendCode')}
        size="driving"
        isLoading={codeRequest.isPending}
        onPress={requestCode}
      />
    </SignInLayout>
  );
}
