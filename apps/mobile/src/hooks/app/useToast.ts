import { useEffect, useId } from 'react';
import { AccessibilityInfo } from 'react-native';

import { addToastHost, removeToastHost, selectToast, setToast } from '../../store/toast-slice.ts';
import { useAppDispatch, useAppSelector } from './useAppStore.ts';
import { useErrorMessage } from './useErrorMessage.ts';
import { useDependencies, useRuntime } from './useRuntime.ts';

const TOAST_DURATION_MS = 5000;

export const useToast = () => useRuntime().showToast;

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return (error) => showToast(getErrorMessage(error), 'error');
}

/**
 * Returns the toast that `host` must draw, announces it, and removes it after its duration.
 * A `modal` host precedes the `road` host, which precedes the `app` host.
 */
export function useVisibleToast(host: 'app' | 'road' | 'modal') {
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();
  const hostId = useId();
  const toast = useAppSelector((state) => selectToast(state, host === 'app' ? undefined : hostId));

  useEffect(() => {
    if (host === 'app') return;
    dispatch(addToastHost({ hostId, isModal: host === 'modal' }));
    return () => void dispatch(removeToastHost(hostId));
  }, [dispatch, host, hostId]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    return clock.startTimeout(() => dispatch(setToast(undefined)), TOAST_DURATION_MS);
  }, [clock, dispatch, toast]);

  return toast;
}
