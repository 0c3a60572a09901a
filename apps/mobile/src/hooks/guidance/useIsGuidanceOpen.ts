import { selectIsGuidanceOpen } from '../../store/guidance-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

/** True from Go until the drive is ended or its arrival summary is closed. */
export const useIsGuidanceOpen = () => useAppSelector(selectIsGuidanceOpen);
