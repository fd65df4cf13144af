import { createContext, use, useState } from 'react';

import type { Memory } from '@/types/study';

/** Where the parts of a sheet or screen note how they stand, so that it can reopen as it was. */
export const MemoryContext = createContext<Map<string, unknown> | undefined>(undefined);

/** The value for `MemoryContext`, which starts again from `saved` with each new subject. */
export function useMemory(subject: string, saved: Memory | undefined): Map<string, unknown> {
  const [kept, keep] = useState(() => ({ subject, memory: new Map(saved) }));
  if (kept.subject !== subject) keep({ subject, memory: new Map(saved) });
  return kept.memory;
}

/** What was noted under a name before the caller was mounted, and a way to note without redrawing. */
export function useNoted<Value>(name: string): [Value | undefined, (value: Value) => void] {
  const memory = use(MemoryContext);
  const [noted] = useState(() => memory?.get(name) as Value | undefined);
  return [noted, (value) => memory?.set(name, value)];
}

/** `useState`, for state that "Back to" restores. */
export function useRemembered<Value>(
  name: string,
  initial: Value,
): [Value, (value: Value) => void] {
  const [noted, note] = useNoted<Value>(name);
  const [value, setValue] = useState(noted ?? initial);

  function change(next: Value): void {
    note(next);
    setValue(next);
  }

  return [value, change];
}
