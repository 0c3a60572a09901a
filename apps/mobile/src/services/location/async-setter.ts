/**
 * Returns a setter for a device state that changes asynchronously. Calls of `applyValue` never
 * overlap, and it is called only with the latest value, when that differs from the one before.
 */
export function createAsyncSetter<Value>(
  initialValue: Value,
  applyValue: (value: Value) => Promise<void>,
  isEqual: (first: Value, second: Value) => boolean = Object.is,
): (value: Value) => void {
  let requestedValue = initialValue;
  let appliedValue = initialValue;
  let isApplying = false;

  async function applyRequestedValue(): Promise<void> {
    isApplying = true;
    while (!isEqual(appliedValue, requestedValue)) {
      appliedValue = requestedValue;
      await applyValue(appliedValue).catch(console.warn);
    }
    isApplying = false;
  }

  return (value) => {
    requestedValue = value;
    if (!isApplying) void applyRequestedValue();
  };
}
