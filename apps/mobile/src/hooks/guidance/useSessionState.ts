import { selectSessionState } from '../../store/guidance-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

export const useSessionState = () => useAppSelector(selectSessionState);
