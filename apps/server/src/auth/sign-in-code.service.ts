import { createHmac, randomInt } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  type CodeRequest,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_S,
  type VerifyRequest,
} from '@virage/contracts';
import { LessThan, MoreThan, Repository } from 'typeorm';

import { ApiException } from '../common/api-exception.ts';
import { Clock } from '../common/clock.ts';
import { ServerConfig } from '../config/server-config.ts';
import { type ActionLimit, ActionRateLimiter } from '../rate-limit/action-rate-limiter.ts';
import { RetentionService } from '../retention/retention.service.ts';
import { SignInCodeEntity } from './sign-in-code.entity.ts';
import { SignInMailer } from './sign-in-mailer.ts';
import { hashEmail } from './user-keys.ts';

const MAX_ATTEMPT_COUNT = 5;
const CODE_LIMITS_PER_ADDRESS: ActionLimit[] = [
  { maxCount: 5, windowS: 900 },
  { maxCount: 15, windowS: 86_400 },
];

/** Never reads `users`, so neither its responses nor its timing show whether an account exists. */
@Injectable()
export class SignInCodeService {
  constructor(
    @InjectRepository(SignInCodeEntity) private readonly codes: Repository<SignInCodeEntity>,
    private readonly mailer: SignInMailer,
    private readonly rateLimiter: ActionRateLimiter,
    private readonly config: ServerConfig,
    private readonly clock: Clock,
    retention: RetentionService,
  ) {
    retention.addRule({ table: 'sign_in_codes', column: 'expires_at', retentionS: 0 });
  }

  /** Replaces the address's previous code, once the email is accepted. */
  async sendCode({ email, language }: CodeRequest): Promise<void> {
    const emailHash = hashEmail(email);
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    await this.rateLimiter.runAction(`sign-in-code:${emailHash}`, CODE_LIMITS_PER_ADDRESS, () =>
      this.mailer.sendCode(email, code, language),
    );
    await this.codes.upsert(
      {
        emailHash,
        codeHash: this.hashCode({ email, code }),
        attemptCount: 0,
        expiresAt: new Date(this.clock.getTimeMs() + SIGN_IN_CODE_LIFETIME_S * 1000),
      },
      ['emailHash'],
    );
  }

  /** Each step is one conditional statement, so parallel requests gain no attempt and no second use. */
  async consumeCode(request: VerifyRequest): Promise<void> {
    const emailHash = hashEmail(request.email);
    const attempt = await this.codes.increment(
      {
        emailHash,
        attemptCount: LessThan(MAX_ATTEMPT_COUNT),
        expiresAt: MoreThan(this.clock.getDate()),
      },
      'attemptCount',
      1,
    );
    const isConsumed =
      attempt.affected &&
      (await this.codes.delete({ emailHash, codeHash: this.hashCode(request) })).affected;
    if (!isConsumed) throw new ApiException('CODE_INVALID', 'The code is wrong, used or expired.');
  }

  /** Keyed, because a plain hash of six digits is reversed by trying them all. */
  private hashCode({ email, code }: VerifyRequest): string {
    return createHmac('sha256', this.config.settings.JWT_SECRET)
      .update(`sign-in-code:${email}:${code}`)
      .digest('hex');
  }
}
