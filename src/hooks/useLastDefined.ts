import { useState } from 'react';

/** Keeps a deleted record, so that its screen does not go blank while it slides away. */
export function useLastDefined<Value>(
  value: Value | undefined,
): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
