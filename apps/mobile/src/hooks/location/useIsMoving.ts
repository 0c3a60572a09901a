import { selectIsMoving } from '../../store/location-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

export const useIsMoving = () => useAppSelector(selectIsMoving);
