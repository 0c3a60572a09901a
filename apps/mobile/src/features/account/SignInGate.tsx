import type { User } from '@virage/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button.tsx';
import { useCurrentUser, useExpiredUser } from '../../hooks/account/useCurrentUser.ts';
import { CodeStep } from './CodeStep.tsx';
import { EmailStep } from './EmailStep.tsx';
import { NicknameForm } from './NicknameForm.tsx';
import { SignInLayout } from './SignInLayout.tsx';

/** Shows `children` to a signed-in user, and the sign-in steps to anyone else. */
export function SignInGate({ children }: { children: (user: User) => ReactNode }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isNicknamePostponed, setIsNicknamePostponed] = useState(false);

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
      <NicknameForm />
    </SignInLayout>
  );
}

function CodeSignIn() {
  const expiredUser = useExpiredUser();
  const [{ email, isCodeSent }, setProgress] = useState({
    email: expiredUser?.email ?? '',
    isCodeSent: false,
  });
  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}
