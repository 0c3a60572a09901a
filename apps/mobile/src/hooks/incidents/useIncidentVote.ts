import { useMutation } from '@tanstack/react-query';
import type { Incident, IncidentVote } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../lib/api-error.ts';
import { runAuthorized } from '../../services/auth/run-authorized.ts';
import {
  receiveIncidents,
  recordVote,
  selectVotedIncidentIds,
} from '../../store/incidents-slice.ts';
import { useCurrentUser } from '../account/useCurrentUser.ts';
import { useAppSelector } from '../app/useAppStore.ts';
import { useRuntime } from '../app/useRuntime.ts';
import { useErrorToast } from '../app/useToast.ts';

/** A signed-in driver has one vote on each incident that someone else reported. */
export function useCanVote(incident: Incident | undefined): boolean {
  const user = useCurrentUser();
  const votedIds = useAppSelector(selectVotedIncidentIds);
  return !!user && !!incident && incident.authorId !== user.id && !votedIds.includes(incident.id);
}

export function useIncidentVote(incident: Incident) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { api, store, showToast } = runtime;

  return useMutation({
    mutationFn: (vote: IncidentVote) =>
      runAuthorized(runtime, () => api.incidents.sendVote(incident.id, vote)).catch(
        (error): Incident => {
          if (hasErrorCode(error, 'NOT_FOUND')) return { ...incident, status: 'expired' };
          throw error;
        },
      ),
    onSuccess: (updatedIncident) => {
      store.dispatch(recordVote(updatedIncident.id));
      store.dispatch(receiveIncidents([updatedIncident]));
      showToast(t('incidents.votes.thanks'), 'success');
    },
    onError: useErrorToast(),
  });
}
