import { TEST_ACCOUNTS } from '../../test-accounts.ts';
import { usePolledValue } from './usePolledValue.ts';

const INBOX_URL = process.env.EXPO_PUBLIC_INBOX_URL;

async function fetchEmails() {
  return INBOX_URL
    ? ((await (await fetch(INBOX_URL)).json()) as { recipient: string; text: string }[])
    : [];
}

export function Inbox() {
  const items = usePolledValue(fetchEmails)?.map(({ recipient, text }, index) => (
    <li key={index}>
      <p>To {recipient}</p>
      {text}
    </li>
  ));
  return (
    <section>
      <h2>Inbox</h2>
      <p>
        Sign in with any address, or as {TEST_ACCOUNTS.map(({ email }) => email).join(' or ')}. The
        code arrives here.
      </p>
      {items?.length ? <ol tabIndex={0}>{items.reverse()}</ol> : null}
    </section>
  );
}
