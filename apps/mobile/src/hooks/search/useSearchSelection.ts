import { useNavigation } from '@react-navigation/native';
import type { NamedTarget } from '@virage/contracts';

import type { SearchPurpose } from '../../lib/search-purpose.ts';
import type { PlaceSelection } from '../../lib/trip-plan.ts';
import { useAsyncAction } from '../app/useAsyncAction.ts';
import { useErrorToast } from '../app/useToast.ts';
import { useFavorites } from '../favorites/useFavorites.ts';
import { useGuidanceActions } from '../guidance/useGuidanceActions.ts';
import { useTripActions } from '../trip/useTripActions.ts';

/** Uses the place that the user picks in Search for `purpose`. */
export function useSearchSelection(purpose: SearchPurpose | undefined) {
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const { saveFavorite } = useFavorites();
  const guidance = useGuidanceActions();
  const trip = useTripActions();

  const actionsByPurpose: Record<SearchPurpose, (target: NamedTarget) => unknown> = {
    origin: trip.setPlanOrigin,
    stop: trip.addPlanStop,
    guidanceStop: (target) => guidance.addStop(target),
    guidanceDestination: (target) => guidance.replaceDestination(target),
    home: (target) => saveFavorite('home', target),
    work: (target) => saveFavorite('work', target),
    custom: (target) => saveFavorite('custom', target),
  };
  const { runAction, isPending } = useAsyncAction({
    onSuccess: () => navigation.goBack(),
    onError: showErrorToast,
  });

  return {
    isApplying: isPending,
    applyTarget: (target: NamedTarget, selection: PlaceSelection = target) => {
      if (!purpose) trip.showPlace(selection);
      else runAction(() => actionsByPurpose[purpose](target));
    },
  };
}
