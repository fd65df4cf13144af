import type { StoreApi } from 'zustand/vanilla';

import { selectPostings } from '@/db/scan-index';
import type { Analytics } from '@/types/analytics';
import type { FrameReading } from '@/types/camera';
import type { OpenContent } from '@/types/database';
import type { PageOffer } from '@/types/scan';

import { freshReadings } from './fresh-readings';
import { newestOnly } from './newest-only';
import { createPageFollower } from './page-follower';

export type ScanState = {
  status: 'idle' | 'looking' | 'reading' | 'matched' | 'failed';
  offer: PageOffer | null;
  showTips: boolean;
  /** Why the index would not open, when the status is `failed`. */
  error: unknown;
};

export type ScanDependencies = { openContent: OpenContent; analytics: Analytics };
export type Visit = { read(reading: FrameReading): void; reject(): void; end(): void };

const TIPS_AFTER_MS = 15_000;

/** One stay on the Scan screen. All recognised text lives in it, and goes when it is dropped. */
export function beginVisit(
  store: StoreApi<ScanState>,
  { openContent, analytics }: ScanDependencies,
): Visit {
  const index = openContent('scan');
  const follower = createPageFollower(async (hashes) => selectPostings(await index, hashes));
  let tipsTimer: ReturnType<typeof setTimeout> | undefined;
  let hasEnded = false;
  /** The page may be turned while an offer waits, and that frame will not be passed on again. */
  let frameDuringOffer: string[] = [];

  const isSearching = (): boolean => !hasEnded && store.getState().offer === null;

  function search(): void {
    store.setState({ status: 'looking', offer: null, showTips: false, error: null });
    tipsTimer = setTimeout(() => {
      store.setState({ showTips: true });
      analytics.track({ name: 'scan_matched', matched: false });
    }, TIPS_AFTER_MS);
  }

  function end(): void {
    hasEnded = true;
    clearTimeout(tipsTimer);
  }

  const see = newestOnly(async (lines: string[]) => {
    frameDuringOffer = store.getState().offer ? lines : [];
    if (!isSearching()) return;
    const status = lines.some((line) => line.trim()) ? 'reading' : 'looking';
    if (status !== store.getState().status) store.setState({ status });
    if (status === 'looking') return;

    // A failed lookup costs only this frame: the next one tries again.
    const offer = await follower.see(lines).catch(() => null);
    if (!offer || !isSearching()) return;
    clearTimeout(tipsTimer);
    store.setState({ status: 'matched', offer, showTips: false });
    analytics.track({ name: 'scan_matched', matched: true });
  });

  function reject(): void {
    const { offer } = store.getState();
    if (!offer) return;
    follower.refuse(offer);
    search();
    see(frameDuringOffer);
  }

  index.catch((error: unknown) => {
    if (hasEnded) return;
    end();
    store.setState({ status: 'failed', showTips: false, error });
  });
  search();
  return { read: freshReadings(see), reject, end };
}
