import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Building, EntranceEdit, Point } from '@virage/contracts';
import { useState } from 'react';

import { type EntranceChange, sendEntranceChange } from '../../api/endpoints.ts';
import { getErrorResponse } from '../../api/errors.ts';
import type { Session } from '../account/useSession.ts';

/** Resolves to whether the server has saved the change. */
export type ApplyChange = (change: EntranceChange) => Promise<boolean>;

export interface EntranceEdits {
  applyChange: ApplyChange;
  /** The outcome of the latest change. */
  status?: EntranceEdit['action'] | 'undo' | 'saving';
  error: Error | null;
  /** Present when the latest change did not reach the server. */
  retryChange?: () => void;
  /** Present when the signed-in user has an edit to undo. */
  undoEdit?: () => void;
}

/** Sends changes one at a time, and keeps the undo stack. `undonePoint` is where an undo took effect. */
export function useEntranceEdits(
  { token, user, handleRefusal }: Session,
  onBuildingChange: (building: Building, undonePoint?: Point) => void,
): EntranceEdits {
  const queryClient = useQueryClient();
  const [undoStack, setUndoStack] = useState<EntranceEdit[]>([]);
  const removeEdit = (editId: string) =>
    setUndoStack((edits) => edits.filter(({ id }) => id !== editId));

  const { mutateAsync, data, variables, error, isPending } = useMutation({
    scope: { id: 'entranceEdits' },
    mutationFn: (change: EntranceChange) => sendEntranceChange(change, token),
    onSuccess({ edit, building }, change) {
      if (change.kind === 'undo') removeEdit(change.editId);
      else setUndoStack((edits) => [...edits, edit]);
      onBuildingChange(building, change.kind === 'undo' ? (edit.before ?? edit.after) : undefined);
    },
    onError(failure, change) {
      handleRefusal(failure);
      const code = getErrorResponse(failure)?.code;
      if (code !== 'CONFLICT' && code !== 'NOT_FOUND') return;
      // Someone else has changed the entrance.
      if (change.kind === 'undo') removeEdit(change.editId);
      void queryClient.invalidateQueries({ queryKey: ['buildings'] });
    },
  });

  const applyChange: ApplyChange = (change) =>
    mutateAsync(change).then(
      () => true,
      () => false,
    );
  const lastEdit = user && undoStack.findLast(({ authorId }) => authorId === user.id);
  const savedAction = data && (variables.kind === 'undo' ? 'undo' : data.edit.action);
  const isRetryable =
    error &&
    [undefined, 'SERVICE_UNAVAILABLE', 'RATE_LIMITED'].includes(getErrorResponse(error)?.code);
  return {
    applyChange,
    status: isPending ? 'saving' : savedAction,
    error,
    retryChange: isRetryable ? () => void applyChange(variables) : undefined,
    undoEdit:
      lastEdit && (() => void (isPending || applyChange({ kind: 'undo', editId: lastEdit.id }))),
  };
}
