import type { AppState } from '../../store/create-store.ts';
import { selectCanGuideInBackground } from '../../services/guidance/background-guidance.ts';
import {
  selectIsBackgroundOfferAnswered,
  selectIsGuidanceOpen,
  setBackgroundOfferAnswered,
} from '../../store/guidance-slice.ts';
import { useAppDispatch, useAppSelector } from '../app/useAppStore.ts';
import { useGuidanceActions } from './useGuidanceActions.ts';

function selectIsOfferPending(state: AppState): boolean {
  return (
    selectIsGuidanceOpen(state) &&
    !selectIsBackgroundOfferAnswered(state) &&
    !selectCanGuideInBackground(state)
  );
}

export function useBackgroundGuidance() {
  const { setBackgroundGuidance } = useGuidanceActions();
  const dispatch = useAppDispatch();
  return {
    /** True from the first Go until the driver answers. */
    isOfferPending: useAppSelector(selectIsOfferPending),
    acceptOffer: () => void setBackgroundGuidance(true),
    declineOffer: () => void dispatch(setBackgroundOfferAnswered(true)),
    setEnabled: setBackgroundGuidance,
  };
}
