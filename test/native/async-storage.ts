// Mirrors async-storage's AsyncStorageModule.java and RNCAsyncStorage.mm.
const saved = new Map<string, string>();

export const RNCAsyncStorage = {
  getAllKeys: (done) => done(null, [...saved.keys()]),
  multiGet(keys: string[], done) {
    const pairs = keys.map((key) => [key, saved.get(key) ?? null]);
    done(null, pairs);
  },
  multiSet(pairs: [string, string][], done) {
    for (const [key, value] of pairs) saved.set(key, value);
    done(null);
  },
  multiRemove(keys: string[], done) {
    for (const key of keys) saved.delete(key);
    done(null);
  },
};

beforeEach(() => saved.clear());
