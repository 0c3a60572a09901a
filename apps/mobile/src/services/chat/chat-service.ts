import { CHAT_MESSAGE_LIMITS, findTextViolation, type MessageDraft } from '@virage/contracts';
import { z } from 'zod';

import { ApiError } from '../../lib/api-error.ts';
import { restoreReadMarkers, selectReadMarkers } from '../../store/chat-slice.ts';
import { runAuthorized } from '../auth/run-authorized.ts';
import type { ServiceContext } from '../service-context.ts';
import type { SocketService } from '../socket/socket-service.ts';
import { persistState } from '../storage/persist-state.ts';
import { createChannelDirectory } from './channel-directory.ts';
import { createMessageFeed } from './message-feed.ts';

/** After this time, the same text is a new message rather than a resend. */
const RESEND_WINDOW_MS = 600_000;

export function createChatService(context: ServiceContext, socket: SocketService) {
  const { clock, createUuid } = context.dependencies;
  const feed = createMessageFeed(context, socket);
  const directory = createChannelDirectory(context, socket, feed);
  let unacknowledgedSends: { draft: MessageDraft; timeMs: number }[] = [];

  /** A resend keeps its `clientMessageId`, because the server may have posted the first attempt. */
  async function sendMessage(channelId: string, text: string): Promise<void> {
    const violation = findTextViolation(text, CHAT_MESSAGE_LIMITS);
    if (violation) throw new ApiError(violation);
    const nowMs = clock.getTimeMs();
    unacknowledgedSends = unacknowledgedSends.filter(
      ({ timeMs }) => nowMs - timeMs < RESEND_WINDOW_MS,
    );
    const earlierSend = unacknowledgedSends.find(
      ({ draft }) => draft.channelId === channelId && draft.text === text,
    );
    const draft = earlierSend?.draft ?? { channelId, text, clientMessageId: createUuid() };
    unacknowledgedSends.push({ draft, timeMs: nowMs });
    const { message } = await runAuthorized(context, () => socket.sendEvent('message:send', draft));
    unacknowledgedSends = unacknowledgedSends.filter((send) => send.draft !== draft);
    feed.receiveMessage(message);
  }

  /** Must run before the session is restored. */
  async function startChat(): Promise<void> {
    await persistState(context, {
      key: 'chat-read-markers',
      version: 1,
      schema: z.record(z.string(), z.number().catch(0)),
      select: selectReadMarkers,
      restore: restoreReadMarkers,
    });
    feed.startFeed();
    directory.startLookups();
  }

  const { getMessagesQuery, subscribeToChannel, loadOlderMessages } = feed;
  return {
    channelsQuery: directory.channelsQuery,
    getMessagesQuery,
    subscribeToChannel,
    loadOlderMessages,
    sendMessage,
    startChat,
  };
}
