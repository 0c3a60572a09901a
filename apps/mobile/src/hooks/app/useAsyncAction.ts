import { useMutation } from '@tanstack/react-query';

interface ActionCallbacks {
  onSuccess?: () => void;
  onError?: (error: Error) => void;
}

/** Tracks an action that the user starts. The callbacks run only while the component is mounted. */
export function useAsyncAction(callbacks: ActionCallbacks) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (action: () => unknown) => Promise.resolve(action()),
  });
  return { runAction: (action: () => unknown) => mutate(action, callbacks), isPending, error };
}
