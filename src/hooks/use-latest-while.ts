import { useState } from 'react';

/** Follows `value` while `isLive`, and otherwise holds the last value that it saw. */
export function useLatestWhile<Value>(value: Value, isLive: boolean): Value {
  const [held, setHeld] = useState(value);
  if (isLive && held !== value) setHeld(value);
  return isLive ? value : held;
}
