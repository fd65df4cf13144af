import type { StoreApi } from 'zustand/vanilla';

import { selectPostings } from '@/db/scan-index';
import {
  type CardState,
  NO_CARD,
  afterFrame,
  afterRefusal,
  afterSecondThoughts,
} from '@/domain/scan/card';
import { matchPage } from '@/domain/scan/match-page';
import { logError } from '@/log';
import type { Analytics } from '@/types/analytics';
import type { FrameReading } from '@/types/camera';
import type { OpenContent } from '@/types/database';

export type ScanState = Pick<CardState, 'card' | 'refusedInView'> & {
  /** Whether the last frame had any text. */
  seesText: boolean;
  showTips: boolean;
  /** Why the index could not be read. The visit is then over. */
  error: unknown;
};

export const LOOKING: ScanState = {
  card: null,
  refusedInView: null,
  seesText: false,
  showTips: false,
  error: null,
};

export type Visit = {
  /** Resolves when the frame has been matched, or left to wait for a match under way. */
  read(reading: FrameReading): Promise<void>;
  /** While a finger is on the card, no frame changes it. */
  setTouched(isTouched: boolean): void;
  /** "Not this": resumes looking, and does not offer that chapter again for this page. */
  refuse(): void;
  /** Puts the refused page that is in view back on the card. */
  offerAgain(): void;
  end(): void;
};

export type ScanDependencies = { openContent: OpenContent; analytics: Analytics };

const TIPS_AFTER_MS = 15_000;

/** One stay on the Scan screen. It keeps a frame's text only until that frame is matched. */
export function beginVisit(
  store: StoreApi<ScanState>,
  { openContent, analytics }: ScanDependencies,
): Visit {
  const index = openContent('scan');
  let cardState = NO_CARD;
  let framesTaken = 0;
  let newestFrameRead = 0;
  /** Of the frames that arrive during a match, only the newest goes next. */
  let waiting: string[] | null = null;
  let isMatching = false;
  let isTouched = false;
  let hasEnded = false;
  let tipsTimer: ReturnType<typeof setTimeout> | undefined;

  function waitForTips(): void {
    tipsTimer = setTimeout(() => {
      store.setState({ showTips: true });
      analytics.track({ name: 'scan_matched', matched: false });
    }, TIPS_AFTER_MS);
  }

  function show(next: CardState): void {
    if (next.card && !cardState.card) {
      clearTimeout(tipsTimer);
      store.setState({ showTips: false });
      analytics.track({ name: 'scan_matched', matched: true });
    }
    if (!next.card && cardState.card) waitForTips();
    cardState = next;
    store.setState({ card: next.card, refusedInView: next.refusedInView });
  }

  function end(): void {
    hasEnded = true;
    waiting = null;
    clearTimeout(tipsTimer);
  }

  function fail(error: unknown): void {
    logError(error);
    if (!hasEnded) store.setState({ ...LOOKING, error });
    end();
  }

  async function matchWaitingFrames(): Promise<void> {
    isMatching = true;
    while (waiting) {
      const lines = waiting;
      waiting = null;
      const offer = await matchPage(lines, async (hashes) => selectPostings(await index, hashes));
      if (!hasEnded && !isTouched) show(afterFrame(cardState, { offer, lineCount: lines.length }));
    }
    isMatching = false;
  }

  async function read(reading: FrameReading): Promise<void> {
    framesTaken += 1;
    const frame = framesTaken;
    // A frame that cannot be read has no text, and a slow reading loses to a newer one.
    const lines = (await Promise.resolve(reading).catch(logError)) ?? [];
    if (hasEnded || frame < newestFrameRead) return;
    newestFrameRead = frame;
    store.setState({ seesText: lines.some((line) => line.trim()) });
    waiting = lines;
    if (!isMatching) await matchWaitingFrames().catch(fail);
  }

  store.setState(LOOKING);
  waitForTips();
  index.catch(fail);
  return {
    read,
    setTouched(touched) {
      isTouched = touched;
    },
    refuse: () => show(afterRefusal(cardState)),
    offerAgain: () => show(afterSecondThoughts(cardState)),
    end,
  };
}
