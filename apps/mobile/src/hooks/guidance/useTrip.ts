import { selectTrip } from '../../store/guidance-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

export const useTrip = () => useAppSelector(selectTrip);
