export type Unsubscribe = () => void;

/** A value of the device that changes over time, in the form that `useSyncExternalStore` takes. */
export interface ObservableValue<Value> {
  getValue: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}
