import { useIsFocused } from '@react-navigation/native';

import { useFreeDrive } from '../guidance/useFreeDrive.ts';

/** For the Map screen only: driving without a destination runs while that screen is in view. */
export const useIsFreeDriving = () => useFreeDrive(useIsFocused());
