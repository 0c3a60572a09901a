import { normalizeUserText } from '@virage/contracts';
import { createContext, type ReactNode, use, useState } from 'react';

import { selectSessionUser } from '../../store/auth-session-slice.ts';
import { useAppSelector } from './useAppStore.ts';

export interface TextDraft {
  text: string;
  /** `text` is neither blank nor the saved text. */
  hasUnsavedText: boolean;
  setText: (text: string) => void;
  /** Returns to the saved text. */
  clearDraft: () => void;
}

interface TextDrafts {
  textByKey: Record<string, string | undefined>;
  writeDraft: (key: string, text: string | undefined) => void;
}

const TextDraftsContext = createContext<TextDrafts | undefined>(undefined);

/** Holds the drafts in memory until the account changes. */
export function TextDraftProvider({ children }: { children: ReactNode }) {
  const userId = useAppSelector((state) => selectSessionUser(state)?.id);
  const [ownerId, setOwnerId] = useState(userId);
  const [textByKey, setTextByKey] = useState<TextDrafts['textByKey']>({});
  if (ownerId !== userId) {
    setOwnerId(userId);
    setTextByKey({});
  }
  const writeDraft: TextDrafts['writeDraft'] = (key, text) =>
    setTextByKey((previous) => ({ ...previous, [key]: text }));

  return <TextDraftsContext value={{ textByKey, writeDraft }}>{children}</TextDraftsContext>;
}

/** The state of a text field, which outlives the field. `text` follows `savedText` until it is edited. */
export function useTextDraft(key: string, savedText = ''): TextDraft {
  const drafts = use(TextDraftsContext);
  if (!drafts) throw new Error(`useTextDraft("${key}") requires a TextDraftProvider`);
  const text = drafts.textByKey[key] ?? savedText;
  const normalizedText = normalizeUserText(text);
  return {
    text,
    hasUnsavedText: normalizedText !== '' && normalizedText !== normalizeUserText(savedText),
    setText: (newText) => drafts.writeDraft(key, newText),
    clearDraft: () => drafts.writeDraft(key, undefined),
  };
}
