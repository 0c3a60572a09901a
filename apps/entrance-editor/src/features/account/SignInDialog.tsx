import { useMutation } from '@tanstack/react-query';
import { emailSchema, type SessionResponse, signInCodeSchema } from '@virage/contracts';
import { type SubmitEvent, useEffect, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ZodError } from 'zod';

import { requestSignInCode, verifySignInCode } from '../../api/endpoints.ts';
import { formatErrorMessage } from '../../api/errors.ts';
import { Button } from '../../components/Button.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { TextField } from '../../components/TextField.tsx';

interface SignInDialogProps {
  onSignIn: (response: SessionResponse) => void;
  onClose: () => void;
}

export function SignInDialog({ onSignIn, onClose }: SignInDialogProps) {
  const { t, i18n } = useTranslation();
  const titleId = useId();
  const dialog = useRef<HTMLDialogElement>(null);
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sentCodeCount, setSentCodeCount] = useState(0);
  const isCodeStep = sentCodeCount > 0;

  useEffect(() => dialog.current?.showModal(), []);

  const submission = useMutation({
    async mutationFn(action: 'sendCode' | 'verifyCode') {
      if (action === 'sendCode') {
        await requestSignInCode(emailSchema.parse(email), i18n.language);
        setCode('');
        setSentCodeCount(sentCodeCount + 1);
      } else {
        onSignIn(await verifySignInCode(email, signInCodeSchema.parse(code)));
        dialog.current?.close();
      }
    },
  });

  function getErrorMessage(): string | undefined {
    const { error } = submission;
    if (error instanceof ZodError)
      return t(isCodeStep ? 'account.codeIncomplete' : 'account.emailInvalid');
    return error ? formatErrorMessage(error, i18n) : undefined;
  }

  function submitForm(event: SubmitEvent): void {
    event.preventDefault();
    submission.mutate(isCodeStep ? 'verifyCode' : 'sendCode');
  }

  function changeEmail(): void {
    submission.reset();
    setSentCodeCount(0);
  }

  return (
    <dialog ref={dialog} aria-labelledby={titleId} onClose={onClose}>
      <form noValidate onSubmit={submitForm}>
        <h2 id={titleId}>{t(isCodeStep ? 'account.codeTitle' : 'account.signInTitle')}</h2>
        <p className="supporting-text" role="status">
          {sentCodeCount === 0 && t('editor.signInNote')}
          {sentCodeCount === 1 && t('account.codeSent', { email })}
          {sentCodeCount > 1 && t('account.codeResent')}
        </p>
        {isCodeStep ? (
          <TextField
            key="code"
            label={t('account.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            value={code}
            onChange={(event) => setCode(event.target.value)}
            errorMessage={getErrorMessage()}
          />
        ) : (
          <TextField
            key="email"
            label={t('account.email')}
            inputMode="email"
            autoComplete="email"
            autoFocus
            value={email}
            onChange={(event) => setEmail(event.target.value)}
            errorMessage={getErrorMessage()}
          />
        )}
        <Button type="submit" variant="primary" disabled={submission.isPending}>
          {t(isCodeStep ? 'account.signIn' : 'account.sendCode')}
        </Button>
        {isCodeStep && (
          <div className="button-row">
            <Button
              variant="plain"
              disabled={submission.isPending}
              onClick={() => submission.mutate('sendCode')}
            >
              {t('account.resendCode')}
            </Button>
            <Button variant="plain" onClick={changeEmail}>
              {t('account.changeEmail')}
            </Button>
          </div>
        )}
      </form>
      <IconButton icon="close" label={t('common.close')} onClick={() => dialog.current?.close()} />
    </dialog>
  );
}
