import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 200;

/** Returns `value` once it has stopped changing, so that typing sends few requests. */
export function useDebouncedValue<Value>(value: Value, delayMs = DEBOUNCE_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
