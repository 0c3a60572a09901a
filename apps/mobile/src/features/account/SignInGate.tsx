import type { User } from '@virage/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button.tsx';
import { useCurrentUser, useExpiredUser } from '../../hooks/account/useCurrentUser.ts';
import { useTextDraft } from '../../hooks/app/useTextDraft.tsx';
import { CodeStep } from './CodeStep.tsx';
import { EmailStep } from './EmailStep.tsx';
import { NicknameForm } from './NicknameForm.tsx';
import { SignInLayout } from './SignInLayout.tsx';

/** Shows `children` to a signed-in user, and the sign-in steps to anyone else. */
export function SignInGate({ children }: { children: (user: User) => ReactNode }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isNicknamePostponed, setIsNicknamePostponed] = useState(false);
  const nicknameDraft = useTextDraft('nickname');

  if (!user) return <CodeSignIn />;
  if (user.hasChosenNickname || isNicknamePostponed) return children(user);
  return (
    <SignInLayout
      title={t('account.nicknameTitle')}
      message={t('account.nicknameNote')}
      footer={
        <Button
          variant="text"
          label={t('common.notNow')}
          onPress={() => setIsNicknamePostponed(true)}
        />
      }
    >
      <NicknameForm draft={nicknameDraft} />
    </SignInLayout>
  );
}

function CodeSignIn() {
  const emailDraft = useTextDraft('email', useExpiredUser()?.email);
  const [codeRecipient, setCodeRecipient] = useState<string>();
  return codeRecipient ? (
    <CodeStep email={codeRecipient} onChangeEmail={() => setCodeRecipient(undefined)} />
  ) : (
    <EmailStep draft={emailDraft} onCodeSent={setCodeRecipient} />
  );
}
