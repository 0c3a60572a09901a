import { SIGN_IN_CODE_LENGTH } from '@virage/contracts';
import { SPACING, TEXT_SIZES } from '@virage/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { useCodeRequest, useCodeVerification } from '../../hooks/account/useAccountMutations.ts';
import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import { useToast } from '../../hooks/app/useToast.ts';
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

  // The zero-width space lets a long address wrap before the @, and not inside a word.
  const message = t('account.codeSent', { email: email.replace('@', '\u200B@') });

  return (
    <SignInLayout title={t('account.codeTitle')} message={message}>
      <TextField
        label={t('account.code')}
        icon="key-outline"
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
      <View>
        <Button
          variant="text"
          label={t('account.resendCode')}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
        <Button variant="text" label={t('account.changeEmail')} onPress={onChangeEmail} />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: TEXT_SIZES.title.fontSize, letterSpacing: SPACING.xs },
});
