import { useMutation, useQuery } from '@tanstack/react-query';
import type { ChatMessage, UserSummary } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { BLOCKED_USERS_QUERY } from '../../services/chat/chat-queries.ts';
import { useCurrentUser } from '../account/useCurrentUser.ts';
import { useApi, useRuntime } from '../app/useRuntime.ts';
import { useErrorToast } from '../app/useToast.ts';

const NO_USERS: UserSummary[] = [];

export function useBlockedUsers(): UserSummary[] {
  const api = useApi();
  const user = useCurrentUser();
  const { data } = useQuery({
    ...BLOCKED_USERS_QUERY,
    queryFn: () => api.chat.listBlockedUsers(),
    enabled: !!user,
  });
  return (user && data) ?? NO_USERS;
}

export function useUserBlocking() {
  const { t } = useTranslation();
  const { api, queryClient, showToast } = useRuntime();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: ({ userId, isBlocked }: { userId: string; isBlocked: boolean }) =>
      api.chat.setUserBlocked(userId, isBlocked),
    onSuccess: (_result, { isBlocked }) => {
      if (isBlocked) showToast(t('chat.blocked'));
      return queryClient.invalidateQueries(BLOCKED_USERS_QUERY);
    },
    onError: showErrorToast,
  }).mutate;
}

export function omitBlockedMessages(
  messages: ChatMessage[],
  blockedUsers: UserSummary[],
): ChatMessage[] {
  return messages.filter(({ authorId }) => !blockedUsers.some(({ id }) => id === authorId));
}
