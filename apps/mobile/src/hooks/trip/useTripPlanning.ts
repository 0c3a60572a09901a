import { tripPlanningSlice } from '../../store/trip-planning-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

export const useTripPlanning = () =>
  useAppSelector((state) => tripPlanningSlice.selectSlice(state));
