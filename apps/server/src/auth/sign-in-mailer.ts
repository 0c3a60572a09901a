import { Injectable, Logger } from '@nestjs/common';
import { type Language, SIGN_IN_CODE_LIFETIME_S } from '@virage/contracts';
import { createTranslator } from '@virage/i18n';
import { createTransport, type Transporter } from 'nodemailer';

import { ApiException } from '../common/api-exception.ts';
import { ServerConfig } from '../config/server-config.ts';

/** Nodemailer's own timeouts are minutes long, and a driver is waiting for the answer. */
const SMTP_TIMEOUT_MS = 8000;
const SMTP_RETRY_AFTER_S = 30;

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

@Injectable()
export class SignInMailer {
  private readonly logger = new Logger(SignInMailer.name);
  private readonly transport: Transporter;

  constructor({ settings }: ServerConfig) {
    const url = new URL(settings.SMTP_URL);
    for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout', 'dnsTimeout']) {
      if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
    }
    this.transport = createTransport(url.href, { from: settings.MAIL_FROM });
  }

  async sendCode(email: string, code: string, language: Language): Promise<void> {
    const t = createTranslator(language);
    try {
      await this.transport.sendMail({
        to: email,
        subject: t('email.signInSubject'),
        text: t('email.signInBody', { code, minutes: SIGN_IN_CODE_LIFETIME_S / 60 }),
        headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
      });
    } catch (error) {
      // The error's message can quote the recipient, so only its codes are logged.
      const { code: errorCode, command, responseCode = 0 } = error as SmtpError;
      this.logger.warn(`SMTP delivery failed: ${errorCode} ${responseCode}`);
      if (command === 'RCPT TO' && responseCode >= 500) {
        throw new ApiException(
          'VALIDATION_FAILED',
          'email: the SMTP server refused this recipient',
        );
      }
      throw new ApiException('SERVICE_UNAVAILABLE', 'The SMTP server did not accept the email.', {
        retryAfterS: SMTP_RETRY_AFTER_S,
      });
    }
  }
}
