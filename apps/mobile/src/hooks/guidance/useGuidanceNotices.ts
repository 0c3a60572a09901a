import { selectGuidanceNotices } from '../../store/guidance-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

export const useGuidanceNotices = () => useAppSelector(selectGuidanceNotices);
