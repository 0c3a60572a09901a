import type { UnknownAction } from '@reduxjs/toolkit';

import type { AppState } from '../../store/create-store.ts';
import { observeState } from '../../store/observe-state.ts';
import type { ServiceContext } from '../service-context.ts';
import { createStoredValue, type StoredValueOptions } from './stored-value.ts';

interface PersistedStateOptions<Value> extends StoredValueOptions<Value> {
  /** Must return the same object while the value is unchanged. */
  select: (state: AppState) => NoInfer<Value>;
  restore: (value: NoInfer<Value>) => UnknownAction;
}

/** Restores a part of the state, then writes it after each change. A failed write is shown. */
export async function persistState<Value>(
  { dependencies, store, i18n, showToast }: ServiceContext,
  { select, restore, ...options }: PersistedStateOptions<Value>,
): Promise<void> {
  const { readValue, writeValue } = createStoredValue(dependencies.keyValueStorage, options);
  const storedValue = await readValue();
  if (storedValue !== undefined) store.dispatch(restore(storedValue));
  observeState(store, select, (value) => {
    writeValue(value).catch(() => showToast(i18n.t('common.saveFailed'), 'error'));
  });
}
