import { QueryClient, notifyManager } from '@tanstack/react-query';

import type { Notes } from '@/features/notes';

// The default is a timer, which on a phone adds a frame to every read.
notifyManager.setScheduler(queueMicrotask);

/** Everything is read from the phone, and only the user's notes ever change. */
export function createQueryClient(notes: Notes): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  // "Back to" can restore a scroll offset only if all that was above it is at hand at once.
  for (const key of ['cited', 'word-verses']) client.setQueryDefaults([key], { gcTime: Infinity });
  notes.store.subscribe(() => client.invalidateQueries({ queryKey: ['notes'] }));
  return client;
}
