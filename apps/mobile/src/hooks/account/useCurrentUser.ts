import { selectCurrentUser, selectExpiredUser } from '../../store/auth-session-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

export const useCurrentUser = () => useAppSelector(selectCurrentUser);

/** Returns the user whose token has expired, and whose data is still on the device. */
export const useExpiredUser = () => useAppSelector(selectExpiredUser);
