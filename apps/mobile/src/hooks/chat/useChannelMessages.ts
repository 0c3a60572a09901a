import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { markMessageRead } from '../../store/chat-slice.ts';
import { useAppDispatch } from '../app/useAppStore.ts';
import { useDependencies, useServices } from '../app/useRuntime.ts';
import { useErrorToast } from '../app/useToast.ts';
import { omitBlockedMessages, useBlockedUsers } from './useBlockedUsers.ts';

/** Subscribes to a channel, and marks its messages as read while the screen shows them. */
export function useChannelMessages(channelId: string) {
  const { chat } = useServices();
  const { isInForeground } = useDependencies();
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const isFocused = useIsFocused();
  const isVisible =
    useSyncExternalStore(isInForeground.subscribe, isInForeground.getValue) && isFocused;
  const blockedUsers = useBlockedUsers();
  const { data: page, error, refetch } = useQuery(chat.getMessagesQuery(channelId));
  const olderPage = useMutation({
    mutationFn: () => chat.loadOlderMessages(channelId),
    onError: showErrorToast,
  });
  const messages = useMemo(
    () => page && omitBlockedMessages(page.messages, blockedUsers),
    [page, blockedUsers],
  );
  const lastMessage = page?.messages.at(-1);

  useEffect(() => chat.subscribeToChannel(channelId), [chat, channelId]);
  useEffect(() => {
    if (isVisible && lastMessage) dispatch(markMessageRead(lastMessage));
  }, [dispatch, isVisible, lastMessage]);

  return {
    /** The oldest first. Undefined until they load. */
    messages,
    error,
    refetch,
    hasOlderMessages: page?.hasOlderMessages ?? false,
    isLoadingOlder: olderPage.isPending,
    loadOlder: () => {
      if (!olderPage.isPending) olderPage.mutate();
    },
  };
}
