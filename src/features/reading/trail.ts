import { isSameChapter } from '@/domain/chapters';
import type { Passage, ReadingPosition, VerseRef } from '@/types/bible';
import type { JumpOptions } from '@/types/reading';

export type Jump = Pick<JumpOptions, 'origin' | 'isToStay'> & {
  from: ReadingPosition;
  to: Passage;
};

/** Whoever reads further than this past a passage is no longer just looking at it. */
const VERSES_OF_CONTEXT = 10;

/** A screen can be reopened over any page. A sheet needs the page that it was on. */
function isFromScreen({ origin }: Jump): boolean {
  return origin !== undefined && origin.sheet === undefined;
}

/**
 * The ways back after one more jump, the next to take last. The first always leads to where the
 * reader was reading, however many passages they have looked at since.
 */
export function trailAfterJump(trail: Jump[], jump: Jump): Jump[] {
  const last = trail.at(-1);
  if (!last || last.isToStay) return [jump];
  if (!jump.origin) return [{ ...jump, from: trail[0].from }];
  if (isFromScreen(jump) && isFromScreen(last))
    return [...trail.slice(0, -1), { ...jump, from: last.from }];
  return [...trail, jump];
}

/** The ways back go once the reader has moved on from the passage that they jumped to. */
export function trailAfterMove(trail: Jump[], at: VerseRef): Jump[] {
  const passage = trail.at(-1)?.to;
  const isStillThere =
    passage && isSameChapter(at, passage) && at.verse <= passage.verseEnd + VERSES_OF_CONTEXT;
  return isStillThere ? trail : [];
}
