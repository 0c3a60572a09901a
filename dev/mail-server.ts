import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedEmail {
  recipient: string;
  subject: string;
  text: string;
}

export interface MailServer {
  smtpUrl: string;
  /** Oldest first. */
  emails: ReceivedEmail[];
  /** Returns the code in the newest email to `recipient`, and throws if there is none. */
  getSignInCode(recipient: string): string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every email in memory and forwards none. */
export async function startMailServer(port = 0): Promise<MailServer> {
  const emails: ReceivedEmail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        emails.push(
          ...envelope.rcptTo.map(({ address }) => ({ recipient: address, subject, text })),
        );
        callback();
      }, callback);
    },
  });
  // A client that resets its connection must not end this process.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    getSignInCode(recipient) {
      const code = emails
        .findLast((email) => email.recipient === recipient)
        ?.text.match(/\b\d{6}\b/)?.[0];
      if (code === undefined) throw new Error(`No sign-in code was sent to ${recipient}.`);
      return code;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
