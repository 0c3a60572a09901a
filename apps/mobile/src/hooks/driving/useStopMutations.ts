import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { Place } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { useErrorToast, useToast } from '../app/useToast.ts';
import { useGuidanceActions } from '../guidance/useGuidanceActions.ts';
import { useGuidanceSheet } from './useGuidanceSheet.ts';

/** Shared by the sheet's rows and the map's pins. */
const ADD_STOP = { mutationKey: ['add-stop'] };

/** A success returns the driver to the road. After a failure the old route keeps guiding. */
export function useStopAddition() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { closeSheet } = useGuidanceSheet();
  const { addStop } = useGuidanceActions();

  const { mutate: addPlaceAsStop } = useMutation({
    ...ADD_STOP,
    mutationFn: ({ lat, lng, name, address, providerId }: Place) =>
      addStop({ lat, lng, name, address, placeId: providerId }),
    onSuccess: (isApplied, { name }) => {
      if (!isApplied) return;
      closeSheet();
      showToast(t('guidance.alongRoute.stopAdded', { name }), 'success');
    },
    onError: useErrorToast(),
  });
  return { addPlaceAsStop, isAddingStop: useIsMutating(ADD_STOP) > 0 };
}

export function useStopRemoval() {
  const { closeSheet } = useGuidanceSheet();
  const { removeStop } = useGuidanceActions();
  return useMutation({
    mutationFn: (stopIndex: number) => removeStop(stopIndex),
    onSuccess: (isApplied) => {
      if (isApplied) closeSheet();
    },
    onError: useErrorToast(),
  });
}
