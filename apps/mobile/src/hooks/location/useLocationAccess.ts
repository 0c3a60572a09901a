import { selectIsBackgroundGranted, selectLocationStatus } from '../../store/location-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';
import { useServices } from '../app/useRuntime.ts';

export function useLocationAccess() {
  const { requestPermission, openSettings } = useServices().location;
  return {
    status: useAppSelector(selectLocationStatus),
    isBackgroundGranted: useAppSelector(selectIsBackgroundGranted),
    requestPermission,
    /** Opens the system page that resolves `status`. */
    openSettings,
  };
}
