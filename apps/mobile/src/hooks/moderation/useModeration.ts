import { useMutation, useQuery } from '@tanstack/react-query';
import type { ModerationAction, ModerationTarget } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { formatModerationResult } from '../../lib/moderation-text.ts';
import { useApi, useRuntime } from '../app/useRuntime.ts';
import { useErrorToast } from '../app/useToast.ts';

const MODERATION_QUERY_KEY = ['moderation'];

/** Not kept once the screen closes, so that the next account on this phone finds none of it. */
function useModerationQuery<Data>(name: string, queryFn: () => Promise<Data>) {
  return useQuery({
    queryKey: [...MODERATION_QUERY_KEY, name],
    queryFn,
    gcTime: 0,
    refetchInterval: 30_000,
  });
}

export function useModerationQueue() {
  const api = useApi();
  return useModerationQuery('queue', () => api.moderation.getQueue());
}

export function useBans() {
  const api = useApi();
  return useModerationQuery('bans', () => api.moderation.listBans());
}

export function useModerationLog() {
  const api = useApi();
  return useModerationQuery('log', () => api.moderation.getLog());
}

/** Reports the result in a toast, also after the calling sheet has closed. */
export function useModerationAction() {
  const { t } = useTranslation();
  const { api, queryClient, showToast } = useRuntime();
  const showErrorToast = useErrorToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: ModerationAction) => api.moderation.performAction(action),
    onSuccess: (_result, action) => showToast(formatModerationResult(action, t), 'success'),
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: MODERATION_QUERY_KEY }),
  });
  return { performAction: mutate, isPending };
}

export function useFlagging() {
  const { t } = useTranslation();
  const { api, showToast } = useRuntime();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: (target: ModerationTarget) => api.moderation.flagTarget(target),
    onSuccess: () => showToast(t('moderation.flagged'), 'success'),
    onError: showErrorToast,
  }).mutate;
}
