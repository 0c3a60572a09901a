import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ParkingSpot } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { useErrorToast, useToast } from '../app/useToast.ts';
import { useGuidanceSheet } from '../driving/useGuidanceSheet.ts';
import { useGuidanceActions } from '../guidance/useGuidanceActions.ts';

/** Shared by the sheet's rows and the map's pins. */
const DRIVE_TO_SPOT = { mutationKey: ['drive-to-parking-spot'] };

/** Both actions close the Parking sheet once the new route is guiding. */
export function useParkingActions() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { closeSheet } = useGuidanceSheet();
  const { driveToParking, startParkingLoop } = useGuidanceActions();

  const { mutate: driveToSpot } = useMutation({
    ...DRIVE_TO_SPOT,
    mutationFn: ({ lat, lng, placeId, name = t('parking.unnamed') }: ParkingSpot) =>
      driveToParking({ lat, lng, placeId, name }),
    onSuccess: (isApplied) => {
      if (isApplied) closeSheet();
    },
    onError: useErrorToast(),
  });
  const loopMutation = useMutation({
    mutationFn: () => startParkingLoop(),
    onSuccess: (isApplied) => {
      if (!isApplied) return;
      closeSheet();
      showToast(t('parking.loopStarted'));
    },
  });

  return { driveToSpot, isRoutingToSpot: useIsMutating(DRIVE_TO_SPOT) > 0, loopMutation };
}
