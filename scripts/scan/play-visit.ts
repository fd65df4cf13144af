import { isSameChapter } from '@/domain/chapters';
import { createScan } from '@/features/scan';
import type { PageOffer } from '@/types/scan';

import { openNodeContent } from '../node-sqlite';

export type PlayedVisit = {
  /** The card each time that its chapter changed, with the frame that changed it, from 0. */
  cards: (PageOffer & { frame: number })[];
  /** The card as the last frame left it. */
  offer: PageOffer | null;
};

/** Shows the frames, one after another, to the app's own Scan. */
export async function playVisit(frames: string[][]): Promise<PlayedVisit> {
  const scan = createScan({ openContent: openNodeContent, analytics: { track() {} } });
  const cards: PlayedVisit['cards'] = [];
  scan.start();
  for (const [frame, lines] of frames.entries()) {
    await scan.read(lines);
    const { card, error } = scan.store.getState();
    if (error) throw error;
    const before = cards.at(-1);
    if (card && !(before && isSameChapter(before, card))) cards.push({ ...card, frame });
  }
  const offer = scan.store.getState().card;
  scan.stop();
  return { cards, offer };
}
