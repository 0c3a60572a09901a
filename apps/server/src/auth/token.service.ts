import { createSecretKey } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';

import { Clock } from '../common/clock.ts';
import { ServerConfig } from '../config/server-config.ts';

const TOKEN_LIFETIME_S = 30 * 86_400;

@Injectable()
export class TokenService {
  private readonly jwt: JwtService;

  constructor(
    config: ServerConfig,
    private readonly clock: Clock,
  ) {
    // Given a string, jsonwebtoken first tries to parse it as a public key, on every call.
    this.jwt = new JwtService({ secret: createSecretKey(config.settings.JWT_SECRET, 'utf8') });
  }

  issueToken(userId: string): string {
    return this.jwt.sign({ sub: userId, iat: this.getTimeS() }, { expiresIn: TOKEN_LIFETIME_S });
  }

  /** Returns undefined for a missing, malformed, forged or expired token. */
  getUserId(token: unknown): string | undefined {
    if (typeof token !== 'string') return undefined;
    try {
      return this.jwt.verify<{ sub: string }>(token, {
        algorithms: ['HS256'],
        clockTimestamp: this.getTimeS(),
      }).sub;
    } catch {
      return undefined;
    }
  }

  private getTimeS(): number {
    return Math.floor(this.clock.getTimeMs() / 1000);
  }
}
