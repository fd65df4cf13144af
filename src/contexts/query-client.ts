import { QueryCache, QueryClient, notifyManager } from '@tanstack/react-query';

import { type Notes, NotesUnavailableError } from '@/features/notes';
import { logError } from '@/log';
import { DiskFullError } from '@/types/disk-full-error';

// The default is a timer, which on a phone adds a frame to every read.
notifyManager.setScheduler(queueMicrotask);

function logUnlessExplained(error: Error): void {
  const isExplained = error instanceof DiskFullError || error instanceof NotesUnavailableError;
  if (!isExplained) logError(error);
}

/** Everything is read from the phone, and only the user's notes ever change. */
export function createQueryClient(notes: Notes): QueryClient {
  const client = new QueryClient({
    queryCache: new QueryCache({ onError: logUnlessExplained }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  // "Back to" can restore a scroll offset only if all that was above it is at hand at once.
  for (const key of ['cited', 'word-verses']) client.setQueryDefaults([key], { gcTime: Infinity });
  notes.store.subscribe(async () => {
    // Invalidating does not restart a first load, which may have read the marks before the change.
    await client.cancelQueries({ queryKey: ['notes'] });
    await client.invalidateQueries({ queryKey: ['notes'] });
  });
  return client;
}
