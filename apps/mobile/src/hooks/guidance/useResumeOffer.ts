import {
  selectIsResumeOfferDismissed,
  selectResumableTrip,
  setResumeOfferDismissed,
} from '../../store/guidance-slice.ts';
import { useAppDispatch, useAppSelector } from '../app/useAppStore.ts';

/** `trip` is the stored drive that can be resumed, if there is one. */
export function useResumeOffer() {
  const dispatch = useAppDispatch();
  return {
    trip: useAppSelector(selectResumableTrip),
    isDismissed: useAppSelector(selectIsResumeOfferDismissed),
    dismissOffer: () => void dispatch(setResumeOfferDismissed(true)),
    reopenOffer: () => void dispatch(setResumeOfferDismissed(false)),
  };
}
