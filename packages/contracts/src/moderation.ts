import { z } from 'zod';

import { chatMessageSchema, messageIdSchema, userSummarySchema } from './chat.ts';
import { entranceEditSchema } from './entrances.ts';
import { incidentIdSchema, incidentSchema } from './incidents.ts';
import { timestampSchema } from './locale.ts';

const MAX_BAN_DURATION_S = 10 * 365 * 86_400;

/** What a user can flag, and a moderator can hide or restore. */
export const moderationTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('message'), id: messageIdSchema }),
  z.object({ kind: z.literal('incident'), id: incidentIdSchema }),
]);
export type ModerationTarget = z.infer<typeof moderationTargetSchema>;

export const moderationActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['hide', 'restore']), target: moderationTargetSchema }),
  z.object({ type: z.literal('revert_edit'), editId: z.string().regex(/^[\w-]{1,64}$/) }),
  z.object({ type: z.enum(['hide_all', 'revert_all', 'lift_ban']), userId: z.uuid() }),
  z.object({
    type: z.literal('ban'),
    userId: z.uuid(),
    durationS: z.int().positive().max(MAX_BAN_DURATION_S),
  }),
]);
export type ModerationAction = z.infer<typeof moderationActionSchema>;

const authorRecordSchema = userSummarySchema.extend({
  /** The author's other messages and reports that a moderator hid one by one. */
  hiddenCount: z.int(),
  banCount: z.int(),
  bannedUntil: timestampSchema.optional(),
});
export type AuthorRecord = z.infer<typeof authorRecordSchema>;

const caseShape = {
  id: z.string(),
  status: z.enum(['open', 'hidden', 'restored']),
  flagCount: z.int(),
  /** Absent once the account is deleted. */
  author: authorRecordSchema.optional(),
};

const moderationCaseSchema = z.discriminatedUnion('kind', [
  z.object({
    ...caseShape,
    kind: z.literal('message'),
    message: chatMessageSchema,
    channelName: z.string(),
    /** The messages just before it, the oldest first. */
    precedingMessages: z.array(chatMessageSchema),
  }),
  z.object({ ...caseShape, kind: z.literal('incident'), incident: incidentSchema }),
]);
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

export const moderationQueueSchema = z.object({
  /** The open cases, the most flagged first, and then the latest reviewed ones. */
  cases: z.array(moderationCaseSchema),
  entranceEdits: z.array(entranceEditSchema.extend({ author: authorRecordSchema.optional() })),
});
export type ModerationQueue = z.infer<typeof moderationQueueSchema>;

export const bansResponseSchema = z.object({
  /** `nickname` is absent once the account is deleted. */
  bans: z.array(
    z.object({ userId: z.string(), nickname: z.string().optional(), bannedUntil: timestampSchema }),
  ),
});
export type BansResponse = z.infer<typeof bansResponseSchema>;

export const moderationLogSchema = z.object({
  entries: z.array(
    z.object({
      id: z.string(),
      action: moderationActionSchema,
      moderatorNickname: z.string().optional(),
      authorNickname: z.string().optional(),
      createdAt: timestampSchema,
    }),
  ),
});
export type ModerationLog = z.infer<typeof moderationLogSchema>;
