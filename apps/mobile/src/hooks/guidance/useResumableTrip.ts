import { selectResumableTrip } from '../../store/guidance-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

export const useResumableTrip = () => useAppSelector(selectResumableTrip);
