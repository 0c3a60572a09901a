import { SIGN_IN_CODE_LENGTH } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { useCodeRequest, useCodeVerification } from '../../hooks/account/useAccountMutations.ts';
import { useBackHandler } from '../../hooks/app/useBackHandler.ts';
import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import { useToast } from '../../hooks/app/useToast.ts';
import { addEmailBreakPoint } from './email-text.ts';
import { SignInLayout } from './SignInLayout.tsx';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const codeRequest = useCodeRequest();
  const verification = useCodeVerification();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const showError = (error: unknown) => setErrorText(getErrorMessage(error));
  useBackHandler(onChangeEmail);

  function verifyCode(digits: string) {
    const isComplete = digits.length === SIGN_IN_CODE_LENGTH;
    setErrorText(isComplete ? undefined : t('account.codeIncomplete'));
    if (isComplete && !verification.isPending)
      verification.mutate({ email, code: digits }, { onError: showError });
  }

  // The field has no `maxLength`, which would cut a code that is pasted with spaces.
  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setErrorText(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH) verifyCode(digits);
  }

  function resendCode() {
    changeCode('');
    codeRequest.mutate(email, {
      onSuccess: () => showToast(t('account.codeResent'), 'success'),
      onError: showError,
    });
  }

  const message = t('account.codeSent', { email: addEmailBreakPoint(email) });

  return (
    <SignInLayout
      title={t('account.codeTitle')}
      message={message}
      onBack={onChangeEmail}
      footer={
        <>
          <Button
            variant="text"
            label={t('account.resendCode')}
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
          <Button variant="text" label={t('account.changeEmail')} onPress={onChangeEmail} />
        </>
      }
    >
      <TextField
        label={t('account.code')}
        icon="key-outline"
        variant="title"
        value={code}
        errorText={errorText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onChangeText={changeCode}
        onSubmitEditing={() => verifyCode(code)}
      />
      <Button
        label={t('account.signIn')}
        size="driving"
        isLoading={verification.isPending}
        onPress={() => verifyCode(code)}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: SPACING.xs },
});
