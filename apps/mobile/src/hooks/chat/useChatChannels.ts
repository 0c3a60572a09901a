import { useQueries, useQuery } from '@tanstack/react-query';
import type { ChatChannel, ChatMessage } from '@virage/contracts';

import { selectCurrentUserId } from '../../store/auth-session-slice.ts';
import { selectReadMarkers } from '../../store/chat-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';
import { useCurrentTimeMs } from '../app/useCurrentTimeMs.ts';
import { useServices } from '../app/useRuntime.ts';
import { useIsGuidanceOpen } from '../guidance/useIsGuidanceOpen.ts';
import { omitBlockedMessages, useBlockedUsers } from './useBlockedUsers.ts';

/** In a channel that was never opened, older messages no longer describe the road. */
const NEW_CHANNEL_UNREAD_AGE_MS = 2 * 3_600_000;

export interface ChannelSummary extends ChatChannel {
  /** Undefined until the channel's messages are loaded, and null if it has none. */
  lastMessage?: ChatMessage | null;
  unreadCount: number;
}

/** Returns the channels near the driver and on the route. `channels` is undefined until they load. */
export function useChatChannels() {
  const { chat } = useServices();
  const userId = useAppSelector(selectCurrentUserId);
  const isGuidanceOpen = useIsGuidanceOpen();
  const readMarkers = useAppSelector(selectReadMarkers);
  const blockedUsers = useBlockedUsers();
  const nowMs = useCurrentTimeMs(NEW_CHANNEL_UNREAD_AGE_MS / 10);
  const { data, error, isFetching, refetch } = useQuery(chat.channelsQuery);
  // The cached list can hold the corridor of a drive that ended offline.
  const listedChannels = data?.filter(
    ({ kind }) => userId && (kind === 'region' || isGuidanceOpen),
  );
  const pages = useQueries({
    queries: (listedChannels ?? []).map(({ id }) => chat.getMessagesQuery(id)),
  });

  function isUnread({ id, channelId, authorId, createdAt }: ChatMessage): boolean {
    const lastReadId = readMarkers[channelId];
    if (authorId === userId) return false;
    return lastReadId
      ? Number(id) > lastReadId
      : nowMs - Date.parse(createdAt) < NEW_CHANNEL_UNREAD_AGE_MS;
  }

  const channels = listedChannels?.map((channel, index): ChannelSummary => {
    const page = pages[index]?.data;
    const messages = omitBlockedMessages(page?.messages ?? [], blockedUsers);
    return {
      ...channel,
      lastMessage: page && (messages.at(-1) ?? null),
      unreadCount: messages.filter(isUnread).length,
    };
  });
  return { channels, error, isFetching, refetch };
}
