import { chapterLabel } from '@/domain/reference-labels';
import { createScan } from '@/features/scan';
import type { AnalyticsEvent } from '@/types/analytics';

import { openNodeContent } from '../scripts/node-sqlite';
import { createFakeRecognizer } from './fakeRecognizer';

/** A scan that has started, with a scripted recogniser. It needs Jest's fake timers. */
export function startScanning(openContent = openNodeContent) {
  const events: AnalyticsEvent[] = [];
  const recognizer = createFakeRecognizer();
  const scan = createScan({ openContent, analytics: { track: (event) => events.push(event) } });

  async function takeFrames(count = 1) {
    for (let frame = 0; frame < count; frame += 1) {
      void scan.read(recognizer.recognize());
      await jest.advanceTimersByTimeAsync(0);
    }
  }

  async function show(...frames: string[][]) {
    recognizer.show(...frames);
    await takeFrames(frames.length);
  }

  function offered() {
    const { card } = scan.store.getState();
    return card && chapterLabel(card);
  }

  scan.start();
  return { scan, state: scan.store.getState, recognizer, events, takeFrames, show, offered };
}
