import { findTextViolation, NICKNAME_LIMITS } from '@virage/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { useNicknameUpdate } from '../../hooks/account/useAccountMutations.ts';
import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import type { TextDraft } from '../../hooks/app/useTextDraft.tsx';

interface NicknameFormProps {
  draft: TextDraft;
  onSaved?: () => void;
}

export function NicknameForm({ draft, onSaved }: NicknameFormProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const update = useNicknameUpdate();
  const [errorText, setErrorText] = useState<string>();
  const lengthRule = t('account.nicknameLength', NICKNAME_LIMITS);

  function saveNickname() {
    const violation = findTextViolation(draft.text, NICKNAME_LIMITS);
    if (violation)
      setErrorText(violation === 'LINK_BLOCKED' ? t('common.errors.LINK_BLOCKED') : lengthRule);
    else if (!update.isPending)
      update.mutate(draft.text, {
        onSuccess() {
          draft.clearDraft();
          onSaved?.();
        },
        onError: (error) => setErrorText(getErrorMessage(error)),
      });
  }

  return (
    <>
      <TextField
        label={t('account.nickname')}
        icon="person-outline"
        value={draft.text}
        errorText={errorText}
        hint={lengthRule}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onChangeText={(text) => {
          draft.setText(text);
          setErrorText(undefined);
        }}
        onSubmitEditing={saveNickname}
      />
      <Button
        label={t('account.saveNickname')}
        size="driving"
        isLoading={update.isPending}
        onPress={saveNickname}
      />
    </>
  );
}
