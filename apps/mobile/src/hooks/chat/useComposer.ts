import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../app/useRuntime.ts';
import { useTextDraft } from '../app/useTextDraft.tsx';

export function useComposer(channelId: string) {
  const { services } = useRuntime();
  const draft = useTextDraft(`chat/${channelId}`);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (text: string) => services.chat.sendMessage(channelId, text),
    onSuccess: (_result, text) => draft.clearDraftIfEqual(text),
  });

  return {
    draft: draft.text,
    changeDraft: (text: string) => {
      draft.setText(text);
      if (error) reset();
    },
    sendText: mutate,
    isSending: isPending,
    error,
  };
}
