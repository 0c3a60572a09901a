import { selectRoundedRouteOffsetM, selectRouteLine } from '../../store/driving-selectors.ts';
import { selectRouteProgress } from '../../store/guidance-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

export const useRouteLine = () => useAppSelector(selectRouteLine);

/** Changes once in `stepM` of progress. */
export const useRoundedRouteOffsetM = (stepM: number) =>
  useAppSelector((state) => selectRoundedRouteOffsetM(state, stepM));

/** Changes when a manoeuvre is passed. */
export const useNextStep = () => useAppSelector((state) => selectRouteProgress(state)?.nextStep);
