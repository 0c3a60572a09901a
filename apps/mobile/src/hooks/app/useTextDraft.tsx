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
  /** Compares `expectedText` with the latest draft, also after the field has unmounted. */
  clearDraftIfEqual: (expectedText: string) => void;
}

type TextByKey = Record<string, string | undefined>;

interface TextDrafts {
  textByKey: TextByKey;
  setTextByKey: (update: (previous: TextByKey) => TextByKey) => void;
}

const TextDraftsContext = createContext<TextDrafts | undefined>(undefined);

/** Holds the drafts in memory until the account changes. */
export function TextDraftProvider({ children }: { children: ReactNode }) {
  const userId = useAppSelector((state) => selectSessionUser(state)?.id);
  const [ownerId, setOwnerId] = useState(userId);
  const [textByKey, setTextByKey] = useState<TextByKey>({});
  if (ownerId !== userId) {
    setOwnerId(userId);
    setTextByKey({});
  }
  return <TextDraftsContext value={{ textByKey, setTextByKey }}>{children}</TextDraftsContext>;
}

/** The state of a text field, which outlives the field. `text` follows `savedText` until it is edited. */
export function useTextDraft(key: string, savedText = ''): TextDraft {
  const drafts = use(TextDraftsContext);
  if (!drafts) throw new Error(`useTextDraft("${key}") requires a TextDraftProvider`);
  const text = drafts.textByKey[key] ?? savedText;
  const normalizedText = normalizeUserText(text);
  const updateDraft = (update: (previousText?: string) => string | undefined) =>
    drafts.setTextByKey((previous) => ({ ...previous, [key]: update(previous[key]) }));
  return {
    text,
    hasUnsavedText: normalizedText !== '' && normalizedText !== normalizeUserText(savedText),
    setText: (newText) => updateDraft(() => newText),
    clearDraft: () => updateDraft(() => undefined),
    clearDraftIfEqual: (expectedText) =>
      updateDraft((previousText) => (previousText === expectedText ? undefined : previousText)),
  };
}
