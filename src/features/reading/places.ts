import { z } from 'zod';

import { TRANSLATION_IDS } from '@/constants/translations';
import type { SavedValue } from '@/db/saved-value';
import { isSameChapter } from '@/domain/chapters';
import { isSameVerse, verseExists } from '@/domain/verse-numbering';
import type { ReadingPosition } from '@/types/bible';

/** Where the reader is, and the other places where they have been, the latest first. */
export type Places = { position: ReadingPosition; recent: ReadingPosition[] };

const MOST_RECENT_PLACES = 8;
const GENESIS_1: ReadingPosition = { translationId: 'WEB', book: 1, chapter: 1, verse: 1 };

const POSITION = z
  .object({
    translationId: z.literal(TRANSLATION_IDS).catch('WEB'),
    book: z.int(),
    chapter: z.int(),
    verse: z.int().catch(1),
  })
  .transform((position) => (verseExists(position) ? position : { ...position, verse: 1 }))
  .refine(verseExists);

const RECENT = z.object({ recent: z.array(POSITION.nullable().catch(null)).catch([]) });

/** Of two earlier places in one chapter, the later is kept. One that the reader is back at goes. */
export function placesAt(position: ReadingPosition, earlier: ReadingPosition[]): Places {
  const recent = earlier
    .filter((place, index) => earlier.findIndex((other) => isSameChapter(place, other)) === index)
    .filter((place) => !isSameVerse(place, position));
  return { position, recent: recent.slice(0, MOST_RECENT_PLACES) };
}

export async function loadPlaces(saved: SavedValue): Promise<Places> {
  const stored = await saved.load();
  const recent = RECENT.parse(stored).recent.filter((place) => place !== null);
  return placesAt(POSITION.catch(GENESIS_1).parse(stored), recent);
}

export function savePlaces(saved: SavedValue, { position, recent }: Places): void {
  saved.save({ ...position, recent });
}
