import { queryOptions } from '@tanstack/react-query';
import { type ChatMessage, MESSAGE_PAGE_SIZE, type MessagePage } from '@virage/contracts';

import type { Unsubscribe } from '../../ports/subscription.ts';
import type { ServiceContext } from '../service-context.ts';
import type { SocketService } from '../socket/socket-service.ts';
import { CHAT_QUERY_KEY, CHAT_RETRY_DELAY_MS, SERVICE_OWNED_QUERY } from './chat-queries.ts';
import { insertMessage, prependPage, removeMessages, trimPage } from './message-page.ts';

const MESSAGES_QUERY_KEY = [...CHAT_QUERY_KEY, 'messages'];
const CACHED_CHANNEL_COUNT = 12;
/** How many live messages a channel keeps beyond its fetched pages. */
const LIVE_MESSAGE_COUNT = 150;

type PageUpdate = (page: MessagePage) => MessagePage;

interface Subscription {
  referenceCount: number;
  pageCount: number;
}

/**
 * Keeps the cached messages of the subscribed channels current. After each connection it joins a
 * channel first and then fetches its pages again, which covers new, hidden and restored messages.
 */
export function createMessageFeed(
  { api, queryClient, dependencies }: ServiceContext,
  socket: SocketService,
) {
  const subscriptions = new Map<string, Subscription>();
  const updateLogs = new Set<{ channelId: string; updates: PageUpdate[] }>();

  const getMessagesQuery = (channelId: string) =>
    queryOptions({
      ...SERVICE_OWNED_QUERY,
      queryKey: [...MESSAGES_QUERY_KEY, channelId],
      queryFn: () => fetchWithReplay(channelId, () => joinAndFetchPages(channelId)),
    });

  /** Replays the events that arrive during a fetch, since its result may be older than they are. */
  async function fetchWithReplay(
    channelId: string,
    fetchPage: () => Promise<MessagePage>,
  ): Promise<MessagePage> {
    const log = { channelId, updates: [] as PageUpdate[] };
    updateLogs.add(log);
    try {
      const page = await fetchPage();
      return log.updates.reduce((updatedPage, update) => update(updatedPage), page);
    } finally {
      updateLogs.delete(log);
    }
  }

  async function joinAndFetchPages(channelId: string): Promise<MessagePage> {
    await socket.sendEvent('join', { channelId });
    let page = await api.chat.getMessagePage(channelId);
    const pageCount = subscriptions.get(channelId)?.pageCount ?? 1;
    for (let pageIndex = 1; pageIndex < pageCount && page.hasOlderMessages; pageIndex++) {
      page = prependPage(page, await api.chat.getMessagePage(channelId, page.messages[0]?.id));
    }
    return page;
  }

  async function refreshChannel(channelId: string): Promise<void> {
    const query = getMessagesQuery(channelId);
    // A fetch from before this connection would leave a gap.
    await queryClient.cancelQueries(query);
    if (!subscriptions.has(channelId) || !socket.isConnected.getValue()) return;
    await queryClient.prefetchQuery(query);
    if (queryClient.getQueryState(query.queryKey)?.status === 'error') {
      dependencies.clock.startTimeout(() => void refreshChannel(channelId), CHAT_RETRY_DELAY_MS);
    }
  }

  function applyUpdate(channelId: string, update: PageUpdate): void {
    for (const log of updateLogs) if (log.channelId === channelId) log.updates.push(update);
    const maxCount =
      (subscriptions.get(channelId)?.pageCount ?? 1) * MESSAGE_PAGE_SIZE + LIVE_MESSAGE_COUNT;
    queryClient.setQueryData(
      getMessagesQuery(channelId).queryKey,
      (page) => page && trimPage(update(page), maxCount),
    );
  }

  function receiveMessage(message: ChatMessage): void {
    applyUpdate(message.channelId, (page) => insertMessage(page, message));
  }

  function evictUnusedChannels(): void {
    const cache = queryClient.getQueryCache();
    cache
      .findAll({ queryKey: MESSAGES_QUERY_KEY })
      .filter(({ queryKey }) => !subscriptions.has(String(queryKey.at(-1))))
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(Math.max(0, CACHED_CHANNEL_COUNT - subscriptions.size))
      .forEach((query) => cache.remove(query));
  }

  function subscribeToChannel(channelId: string): Unsubscribe {
    const subscription = subscriptions.get(channelId) ?? { referenceCount: 0, pageCount: 1 };
    subscriptions.set(channelId, subscription);
    if (++subscription.referenceCount === 1) void refreshChannel(channelId);
    return () => {
      if (--subscription.referenceCount > 0) return;
      subscriptions.delete(channelId);
      // A disconnection leaves every channel, so a failure needs no retry.
      socket.sendEvent('leave', { channelId }).catch(() => {});
      evictUnusedChannels();
    };
  }

  async function loadOlderMessages(channelId: string): Promise<void> {
    const { queryKey } = getMessagesQuery(channelId);
    const getOldestId = () => queryClient.getQueryData(queryKey)?.messages[0]?.id;
    const subscription = subscriptions.get(channelId);
    const cachedCount = queryClient.getQueryData(queryKey)?.messages.length ?? 0;
    if (subscription) subscription.pageCount = Math.ceil(cachedCount / MESSAGE_PAGE_SIZE) + 1;
    const oldestId = getOldestId();
    const olderPage = await fetchWithReplay(channelId, () =>
      api.chat.getMessagePage(channelId, oldestId),
    );
    // If the cached range has moved meanwhile, the older page no longer adjoins it.
    if (getOldestId() === oldestId)
      queryClient.setQueryData(queryKey, (page) => page && prependPage(page, olderPage));
  }

  function startFeed(): void {
    socket.subscribe('message:new', receiveMessage);
    socket.subscribe('message:hidden', (removal) =>
      applyUpdate(removal.channelId, (page) => removeMessages(page, removal)),
    );
    socket.subscribeToConnect(() => {
      for (const channelId of subscriptions.keys()) void refreshChannel(channelId);
    });
  }

  return { getMessagesQuery, subscribeToChannel, loadOlderMessages, receiveMessage, startFeed };
}

export type MessageFeed = ReturnType<typeof createMessageFeed>;
