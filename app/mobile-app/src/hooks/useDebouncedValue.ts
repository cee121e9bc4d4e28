import { useEffect, useState } from 'react';

/**
 * Returns `initialValue`, and then each `value` that has stayed the same for `delay`: a number of
 * milliseconds, or a function that derives it from the value that is returned now.
 */
export function useDebouncedValue<Value>(
  value: Value,
  initialValue: Value,
  delay: number | ((debouncedValue: Value) => number),
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  const delayMs = typeof delay === 'function' ? delay(debouncedValue) : delay;
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
  return debouncedValue;
}
