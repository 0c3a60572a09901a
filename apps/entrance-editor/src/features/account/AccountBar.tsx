import { useTranslation } from 'react-i18next';

import { formatBanMessage } from '../../api/errors.ts';
import { Button } from '../../components/Button.tsx';
import type { Session } from './useSession.ts';

export function AccountBar({ session, onSignIn }: { session: Session; onSignIn: () => void }) {
  const { t, i18n } = useTranslation();
  const { token, user, signOut } = session;
  return (
    <footer className="account-bar">
      {user?.bannedUntil && (
        <p className="warning-notice">{formatBanMessage(user.bannedUntil, i18n)}</p>
      )}
      <span className="supporting-text">{token ? user?.email : t('account.signedOut')}</span>
      <Button variant="plain" onClick={token ? signOut : onSignIn}>
        {t(token ? 'account.signOut' : 'account.signIn')}
      </Button>
    </footer>
  );
}
