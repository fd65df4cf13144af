import { type StoreApi, createStore } from 'zustand/vanilla';

import type { FrameReading } from '@/types/camera';

import { type ScanDependencies, type ScanState, type Visit, beginVisit } from './visit';

export type { ScanState };

export type Scan = {
  store: StoreApi<ScanState>;
  /** Call when the viewfinder appears, and again to retry after `failed`. */
  start(): void;
  /** Forgets the offer and every word that was read. */
  stop(): void;
  read(reading: FrameReading): void;
  /** "Not this": resumes looking, and does not offer that chapter again for this page. */
  reject(): void;
};

const IDLE: ScanState = { status: 'idle', offer: null, showTips: false, error: null };

export function createScan(dependencies: ScanDependencies): Scan {
  const store = createStore<ScanState>(() => IDLE);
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
      store.setState(IDLE);
    },
    read: (reading) => visit?.read(reading),
    reject: () => visit?.reject(),
  };
}
