import type { Unsubscribe } from '../ports/subscription.ts';
import type { AppState, AppStore } from './create-store.ts';

/** Calls `listener` after each change of the selected value, but not for its current one. */
export function observeState<Value>(
  store: AppStore,
  select: (state: AppState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let value = select(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = select(store.getState());
    if (value !== previousValue) listener(value, previousValue);
  });
}
