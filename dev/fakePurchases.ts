import type { Purchases, UnlockState } from '@/types/purchases';

/** A `failed` store reports the app as locked and refuses every purchase and restore. */
export type FakePurchases = Purchases & { state: UnlockState | 'failed'; delayMs: number };

export function createFakePurchases(state: FakePurchases['state'], delayMs = 0): FakePurchases {
  async function answer(isPurchase: boolean): Promise<UnlockState> {
    await new Promise((resolve) => setTimeout(resolve, store.delayMs));
    if (store.state === 'failed') throw new Error('The store refused');
    if (isPurchase) store.state = 'unlocked';
    return store.state;
  }

  const store: FakePurchases = {
    state,
    delayMs,
    getUnlockState: async () => (store.state === 'unlocked' ? 'unlocked' : 'locked'),
    buy: () => answer(true),
    restore: () => answer(false),
  };
  return store;
}
