import { useEffect, useId } from 'react';

import { addToastHost, removeToastHost, selectToast, setToast } from '../../store/toast-slice.ts';
import { useAppDispatch, useAppSelector } from './useAppStore.ts';
import { useRuntime } from './useRuntime.ts';

const TOAST_DURATION_MS = 5000;

export const useToast = () => useRuntime().showToast;

/** Returns the toast to draw, and removes it after it has been on screen for its duration. */
export function useVisibleToast() {
  const dispatch = useAppDispatch();
  const hostId = useId();
  const toast = useAppSelector((state) => selectToast(state, hostId));

  useEffect(() => {
    dispatch(addToastHost(hostId));
    return () => void dispatch(removeToastHost(hostId));
  }, [dispatch, hostId]);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => dispatch(setToast(undefined)), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, toast]);

  return toast;
}
