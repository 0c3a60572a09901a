export function addListener(listeners, listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function createObservableValue(value) {
  const listeners = new Set();
  return {
    listeners,
    getValue: () => value,
    subscribe: (listener) => addListener(listeners, listener),
    setValue(newValue) {
      value = newValue;
      for (const listener of [...listeners]) listener();
    },
  };
}
