import { useMutation } from '@tanstack/react-query';

import { saveDraft, selectMessageDraft } from '../../store/chat-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';
import { useRuntime } from '../app/useRuntime.ts';

/** The draft lives in the store, so that it survives leaving the channel and a refused send. */
export function useComposer(channelId: string) {
  const { store, services } = useRuntime();
  const draft = useAppSelector((state) => selectMessageDraft(state, channelId));
  const setDraft = (text: string) => store.dispatch(saveDraft({ channelId, text }));
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (text: string) => services.chat.sendMessage(channelId, text),
    onSuccess(_result, text) {
      if (selectMessageDraft(store.getState(), channelId) === text) setDraft('');
    },
  });

  return {
    draft,
    changeDraft: (text: string) => {
      setDraft(text);
      if (error) reset();
    },
    sendText: mutate,
    isSending: isPending,
    error,
  };
}
