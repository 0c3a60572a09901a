import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 500;

/** Keeps the last value when `readValue` fails. */
export function usePolledValue<Value>(readValue: () => Value | Promise<Value>): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    const timer = setInterval(
      () => void Promise.resolve(readValue()).then(setValue, () => {}),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [readValue]);
  return value;
}
