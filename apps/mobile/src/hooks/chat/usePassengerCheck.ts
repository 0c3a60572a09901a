import { confirmPassenger, selectPassengerConfirmation } from '../../store/chat-slice.ts';
import { selectTrip } from '../../store/guidance-slice.ts';
import { useAppDispatch, useAppSelector } from '../app/useAppStore.ts';
import { useCurrentTimeMs } from '../app/useCurrentTimeMs.ts';
import { useIsMoving } from '../location/useIsMoving.ts';

const FREE_DRIVE_CONFIRMATION_LIFETIME_MS = 3_600_000;
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** A moving car needs a passenger to type. One confirmation lasts for the trip, if there is one. */
export function usePassengerCheck() {
  const dispatch = useAppDispatch();
  const isMoving = useIsMoving();
  const timeMs = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS);
  const tripId = useAppSelector((state) => selectTrip(state)?.id);
  const confirmation = useAppSelector(selectPassengerConfirmation);
  const isConfirmed =
    confirmation !== undefined &&
    confirmation.tripId === tripId &&
    (tripId !== undefined || timeMs - confirmation.timeMs < FREE_DRIVE_CONFIRMATION_LIFETIME_MS);
  return {
    isCheckRequired: isMoving && !isConfirmed,
    passCheck: () => void dispatch(confirmPassenger({ tripId, timeMs })),
  };
}
