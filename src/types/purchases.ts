export type UnlockState = 'locked' | 'unlocked';

/** Each call rejects when the store cannot be reached or refuses. */
export type Purchases = {
  getUnlockState(): Promise<UnlockState>;
  buy(): Promise<UnlockState>;
  restore(): Promise<UnlockState>;
};
