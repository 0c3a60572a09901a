import { useTranslation } from 'react-i18next';
import { useEventListener } from 'usehooks-ts';

import { formatErrorMessage } from '../../api/errors.ts';
import { Button } from '../../components/Button.tsx';
import type { EntranceEdits } from './useEntranceEdits.ts';

export function EditStatus({ edits }: { edits: EntranceEdits }) {
  const { t, i18n } = useTranslation();
  const { status, error, retryChange, undoEdit } = edits;

  useEventListener('keydown', (event) => {
    if (!undoEdit || !isUndoShortcut(event) || event.target instanceof HTMLInputElement) return;
    event.preventDefault();
    undoEdit();
  });

  return (
    <div
      className={status || error ? 'map-banner edit-status' : 'visually-hidden'}
      data-tone={error ? 'error' : undefined}
    >
      <span role="status">
        {error ? formatErrorMessage(error, i18n) : status && t(`editor.status.${status}`)}
      </span>
      {retryChange && (
        <Button variant="plain" onClick={retryChange}>
          {t('common.retry')}
        </Button>
      )}
      {undoEdit && !retryChange && (
        <Button variant="plain" icon="undo" aria-keyshortcuts="Control+Z Meta+Z" onClick={undoEdit}>
          {t('editor.undo')}
        </Button>
      )}
    </div>
  );
}

/** AZERTY has Z on another key, and a Cyrillic layout has another letter on the Z key. */
function isUndoShortcut({ key, code, ctrlKey, metaKey, shiftKey }: KeyboardEvent): boolean {
  const isZ = /^[a-z]$/i.test(key) ? key.toLowerCase() === 'z' : code === 'KeyZ';
  return isZ && (ctrlKey || metaKey) && !shiftKey;
}
