import { useMutation } from '@tanstack/react-query';
import type { NamedTarget } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../app/useErrorMessage.ts';
import { useToast } from '../app/useToast.ts';
import { useGuidanceActions } from '../guidance/useGuidanceActions.ts';
import { useGuidanceSheet } from './useGuidanceSheet.ts';

/** A success returns the driver to the road. After a failure the old route keeps guiding. */
export function useStopMutations() {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { closeSheet } = useGuidanceSheet();
  const { addStop, removeStop } = useGuidanceActions();
  const onError = (error: Error) => showToast(getErrorMessage(error), 'error');

  return {
    addition: useMutation({
      mutationFn: (stop: NamedTarget) => addStop(stop),
      onSuccess: (_result, { name }) => {
        closeSheet();
        showToast(t('guidance.alongRoute.stopAdded', { name }), 'success');
      },
      onError,
    }),
    removal: useMutation({
      mutationFn: (stopIndex: number) => removeStop(stopIndex),
      onSuccess: closeSheet,
      onError,
    }),
  };
}
