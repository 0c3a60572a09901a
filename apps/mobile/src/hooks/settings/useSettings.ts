import type { Settings } from '@virage/contracts';
import { useCallback } from 'react';

import { changeSettings, selectLanguage, selectSettings } from '../../store/settings-slice.ts';
import { useAppDispatch, useAppSelector } from '../app/useAppStore.ts';

export const useSettings = () => useAppSelector(selectSettings);

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppSelector((state) => selectSettings(state)[key]);
}

/** Returns the chosen language, or the phone's where the setting is `system`. */
export const useLanguage = () => useAppSelector(selectLanguage);

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const dispatch = useAppDispatch();
  return useCallback((changes) => void dispatch(changeSettings(changes)), [dispatch]);
}
