import { selectTripSummary } from '../../store/guidance-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

export const useTripSummary = () => useAppSelector(selectTripSummary);
