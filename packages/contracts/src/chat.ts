import { z } from 'zod';

import type { AccountServerEvents } from './accounts.ts';
import type { AcknowledgedEvent } from './acknowledgement.ts';
import {
  latitudeSchema,
  longitudeSchema,
  numberParameterSchema,
  type Point,
  pointQuerySchema,
} from './geometry.ts';
import { CHAT_MESSAGE_MAX_LENGTH } from './limits.ts';
import { languageSchema, timestampSchema } from './locale.ts';
import { findTextViolation, normalizeUserText } from './user-text.ts';

export const MESSAGE_PAGE_SIZE = 50;
export const MAX_CORRIDOR_POINT_COUNT = 24;
export const CHAT_MESSAGE_LIMITS = { maxLength: CHAT_MESSAGE_MAX_LENGTH };

export const channelIdSchema = z.string().regex(/^[\w:.-]{1,64}$/, 'expected a channel id');
/** A decimal number, which is greater for a later message. */
export const messageIdSchema = z.string().regex(/^[1-9]\d{0,14}$/, 'expected a message id');

const chatChannelSchema = z.object({
  id: z.string(),
  kind: z.enum(['region', 'corridor']),
  name: z.string(),
  centerLat: latitudeSchema,
  centerLng: longitudeSchema,
});
export type ChatChannel = z.infer<typeof chatChannelSchema>;

export const chatMessageSchema = z.object({
  id: messageIdSchema,
  channelId: z.string(),
  authorId: z.string(),
  authorNickname: z.string(),
  text: z.string(),
  createdAt: timestampSchema,
  hidden: z.boolean(),
  /** The flags that no moderator has reviewed. */
  flagCount: z.int(),
  clientMessageId: z.string().optional(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export function formatCorridor(points: Point[]): string {
  return points.map(({ lat, lng }) => `${lat.toFixed(5)},${lng.toFixed(5)}`).join(';');
}

export const channelsQuerySchema = pointQuerySchema.extend({
  /** `lat,lng;lat,lng;…`: points on the route ahead, the nearest first. */
  corridor: z
    .string()
    .transform((text) =>
      text.split(';').map((pair) => {
        const [lat = '', lng = ''] = pair.split(',');
        return { lat, lng };
      }),
    )
    .pipe(z.array(pointQuerySchema).max(MAX_CORRIDOR_POINT_COUNT))
    .optional(),
  language: languageSchema.default('en'),
});
export type ChannelsQuery = z.output<typeof channelsQuerySchema>;

export const channelsResponseSchema = z.object({ channels: z.array(chatChannelSchema) });
export type ChannelsResponse = z.infer<typeof channelsResponseSchema>;

export const messagesQuerySchema = z.object({
  before: messageIdSchema.optional(),
  limit: numberParameterSchema.pipe(z.int().min(1).max(100)).default(MESSAGE_PAGE_SIZE),
});
export type MessagesQuery = z.output<typeof messagesQuerySchema>;

export const messagePageSchema = z.object({
  /** Consecutive visible messages, the oldest first. */
  messages: z.array(chatMessageSchema),
  hasOlderMessages: z.boolean(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const userSummarySchema = z.object({ id: z.string(), nickname: z.string() });
export type UserSummary = z.infer<typeof userSummarySchema>;

export const blockedUsersResponseSchema = z.object({ users: z.array(userSummarySchema) });
export type BlockedUsersResponse = z.infer<typeof blockedUsersResponseSchema>;

export const channelReferenceSchema = z.object({ channelId: channelIdSchema });
export type ChannelReference = z.infer<typeof channelReferenceSchema>;

export const messageDraftSchema = channelReferenceSchema.extend({
  text: z
    .string()
    .superRefine((text, context) => {
      const violation = findTextViolation(text, CHAT_MESSAGE_LIMITS);
      if (violation) context.addIssue(violation);
    })
    .overwrite(normalizeUserText),
  /** Chosen by the client, so that a resend posts once. */
  clientMessageId: z.uuid().optional(),
});
export type MessageDraft = z.infer<typeof messageDraftSchema>;

/** Removes one message from a channel, or all of one author's. */
export type MessageRemoval = ChannelReference & ({ messageId: string } | { authorId: string });

export interface ChatClientEvents {
  join: AcknowledgedEvent<ChannelReference>;
  leave: AcknowledgedEvent<ChannelReference>;
  'message:send': AcknowledgedEvent<MessageDraft, { message: ChatMessage }>;
}

export interface ChatServerEvents extends AccountServerEvents {
  /** Also sent when a moderator restores a message. */
  'message:new': (message: ChatMessage) => void;
  'message:hidden': (removal: MessageRemoval) => void;
}
