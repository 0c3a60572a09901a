import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from './useRuntime.ts';

/** Handles Android's back button while the screen is focused. The handler enabled last wins. */
export function useBackHandler(handler: () => void, isEnabled = true): void {
  const { subscribeToBackPress } = useDependencies();
  const navigation = useNavigation();
  // Focus is read at the press: subscribing again on focus would reorder the handlers.
  const handleBackPress = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    handler();
    return true;
  });

  useEffect(() => {
    if (isEnabled) return subscribeToBackPress(() => handleBackPress());
  }, [subscribeToBackPress, isEnabled]);
}
