import { selectMapLayout } from '../../store/map-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

export const useMapLayout = () => useAppSelector(selectMapLayout);
