import { useEffect, useState } from 'react';

/** Returns `initialValue`, and then each `value` that has stayed the same for `delayMs`. */
export function useDebouncedValue<Value>(
  value: Value,
  initialValue: Value,
  delayMs: number,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
  return debouncedValue;
}
