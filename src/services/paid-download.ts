import type { Purchases, UnlockState } from '@/types/purchases';

const owned = async (): Promise<UnlockState> => 'unlocked';

/** The store charges before it installs the app, so whoever runs it has bought all of it. */
export const paidDownload: Purchases = { getUnlockState: owned, buy: owned, restore: owned };
