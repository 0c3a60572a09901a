import { confirmPassenger, selectPassengerTripId } from '../../store/chat-slice.ts';
import { selectTrip } from '../../store/guidance-slice.ts';
import { useAppDispatch, useAppSelector } from '../app/useAppStore.ts';
import { useIsMoving } from '../location/useIsMoving.ts';

/** A moving car needs a passenger to type. One confirmation lasts for the trip. */
export function usePassengerCheck() {
  const dispatch = useAppDispatch();
  const isMoving = useIsMoving();
  const tripId = useAppSelector((state) => selectTrip(state)?.id ?? '');
  const isConfirmed = useAppSelector(selectPassengerTripId) === tripId;
  return {
    isCheckRequired: isMoving && !isConfirmed,
    passCheck: () => void dispatch(confirmPassenger(tripId)),
  };
}
