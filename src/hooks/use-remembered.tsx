import { type ReactElement, type ReactNode, createContext, use, useState } from 'react';

import type { Memory } from '@/types/study';

/** Where the parts of an open sheet or screen note how they stand. */
type OpenMemory = {
  subject: string;
  values: Map<string, unknown>;
  /** A copy for "Back to" to hand to `useMemory`. */
  save(): Memory;
};

const ValuesContext = createContext<OpenMemory['values'] | undefined>(undefined);

function openMemory(subject: string, saved: Memory | undefined): OpenMemory {
  const values = new Map(saved);
  return { subject, values, save: () => [...values] };
}

/** The memory of what the ids name, such as a book and chapter. Other ids start again from `saved`. */
export function useMemory(ids: (number | string)[], saved: Memory | undefined): OpenMemory {
  const subject = ids.join();
  const [memory, setMemory] = useState(() => openMemory(subject, saved));
  if (memory.subject !== subject) setMemory(openMemory(subject, saved));
  return memory;
}

type RememberingProps = { memory: OpenMemory; children: ReactNode };

/** Its children read the memory as they mount, so they are mounted afresh for each subject. */
export function Remembering({ memory, children }: RememberingProps): ReactElement {
  return (
    <ValuesContext key={memory.subject} value={memory.values}>
      {children}
    </ValuesContext>
  );
}

/** What was noted under a name before the caller was mounted, and a way to note without redrawing. */
export function useNoted<Value>(name: string): [Value | undefined, (value: Value) => void] {
  const values = use(ValuesContext);
  const [noted] = useState(() => values?.get(name) as Value | undefined);
  return [noted, (value) => values?.set(name, value)];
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
