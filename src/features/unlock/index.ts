import { type StoreApi, createStore } from 'zustand/vanilla';

import type { SavedValue } from '@/db/saved-value';
import type { Purchases, UnlockState } from '@/types/purchases';

export type UnlockStatus = UnlockState | 'waiting' | 'slow';
export type UnlockOutcome = UnlockState | 'failed';

export type Unlock = {
  store: StoreApi<{ status: UnlockStatus }>;
  /** Trusts the cached state, and asks the store only when there is none. */
  check(): Promise<UnlockOutcome>;
  buy(): Promise<UnlockOutcome>;
  restore(): Promise<UnlockOutcome>;
};

const SLOW_AFTER_MS = 8_000;

export function createUnlock(purchases: Purchases, cache: SavedValue): Unlock {
  const store = createStore<{ status: UnlockStatus }>(() => ({ status: 'waiting' }));

  // A slow request can finish after its retry has succeeded, and must not lock the app again.
  function setStatus(status: UnlockStatus): void {
    if (store.getState().status !== 'unlocked') store.setState({ status });
  }

  async function ask(request: () => Promise<UnlockState>): Promise<UnlockOutcome> {
    setStatus('waiting');
    const timer = setTimeout(() => setStatus('slow'), SLOW_AFTER_MS);
    const outcome = await request().catch((): UnlockOutcome => 'failed');
    clearTimeout(timer);
    if (outcome === 'unlocked') cache.save({ unlocked: true });
    setStatus(outcome === 'unlocked' ? 'unlocked' : 'locked');
    return outcome;
  }

  return {
    store,
    async check() {
      if (!('unlocked' in (await cache.load()))) return ask(() => purchases.getUnlockState());
      setStatus('unlocked');
      return 'unlocked';
    },
    buy: () => ask(() => purchases.buy()),
    restore: () => ask(() => purchases.restore()),
  };
}
