import { type StoreApi, createStore } from 'zustand/vanilla';

import { LOOKING, type ScanDependencies, type ScanState, type Visit, beginVisit } from './visit';

export type Scan = Omit<Visit, 'end'> & {
  store: StoreApi<ScanState>;
  /** Call when the viewfinder appears, and again to retry after an error. */
  start(): void;
  /** Forgets the card and every word that was read. */
  stop(): void;
};

export function createScan(dependencies: ScanDependencies): Scan {
  const store = createStore<ScanState>(() => LOOKING);
  let visit: Visit | undefined;

  return {
    store,
    start() {
      visit?.end();
      visit = beginVisit(store, dependencies);
    },
    stop() {
      visit?.end();
      visit = undefined;
      store.setState(LOOKING);
    },
    read: async (reading) => visit?.read(reading),
    setTouched: (isTouched) => visit?.setTouched(isTouched),
    refuse: () => visit?.refuse(),
    offerAgain: () => visit?.offerAgain(),
  };
}
