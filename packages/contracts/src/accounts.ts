import { z } from 'zod';

import { NICKNAME_MAX_LENGTH, NICKNAME_MIN_LENGTH } from './limits.ts';
import { languageSchema, timestampSchema } from './locale.ts';
import { createUserTextSchema } from './user-text.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_S = 600;
export const NICKNAME_LIMITS = { minLength: NICKNAME_MIN_LENGTH, maxLength: NICKNAME_MAX_LENGTH };

export const userRoleSchema = z.enum(['driver', 'moderator']);
export type UserRole = z.infer<typeof userRoleSchema>;

/** Only its owner receives a `User`. Other users see the id and the nickname. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  nickname: z.string(),
  /** False while `nickname` is the random one that the account was created with. */
  hasChosenNickname: z.boolean(),
  role: userRoleSchema,
  createdAt: timestampSchema,
  /** Present while a ban is in force. */
  bannedUntil: timestampSchema.optional(),
});
export type User = z.infer<typeof userSchema>;

/** Addresses may be in any alphabet. The pattern excludes every separator of an address list. */
export const emailSchema = z
  .string()
  .trim()
  // A Turkish keyboard capitalises i as İ, whose lower case would keep a combining dot.
  .overwrite((email) => email.replace(/İ/g, 'i').toLowerCase())
  .normalize('NFC')
  .max(254, { abort: true })
  .regex(
    /^[\p{L}\p{N}_'+-]+(\.[\p{L}\p{N}_'+-]+)*@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u,
    'expected an email address',
  );

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s\p{Cf}-]/gu, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `expected ${SIGN_IN_CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const accountUpdateSchema = z.object({ nickname: createUserTextSchema(NICKNAME_LIMITS) });
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

export const accountResponseSchema = z.object({ user: userSchema });
export type AccountResponse = z.infer<typeof accountResponseSchema>;

export const sessionResponseSchema = accountResponseSchema.extend({ token: z.string() });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

/** Sent to all the sockets of one user. */
export interface AccountServerEvents {
  /** The nickname or the ban has changed. */
  'account:update': (user: User) => void;
  /** The device has uploaded changes. */
  'sync:changed': (source: { deviceId: string }) => void;
}
