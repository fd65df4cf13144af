import type { VerseRef } from '@/types/bible';
import { RELATIONS, type RelatedPassage, type Relation } from '@/types/study';

import { chapterIndex, isSameChapter } from './chapters';
import { holdsVerse, overlaps } from './passages';

type Scored = { passage: RelatedPassage; score: number };

/** How many verses after a passage's end another may start, and be listed as part of it. */
const REACH: Record<Relation, number> = { source: 1, parallel: 3, quotation: 1, other: 0 };

function byRelation(a: Scored, b: Scored): number {
  return RELATIONS.indexOf(a.passage.relation) - RELATIONS.indexOf(b.passage.relation);
}

function inBibleOrder({ passage: a }: Scored, { passage: b }: Scored): number {
  return chapterIndex(a) - chapterIndex(b) || a.verseStart - b.verseStart;
}

function continues(passage: RelatedPassage, next: RelatedPassage): boolean {
  return (
    passage.relation === next.relation &&
    isSameChapter(passage, next) &&
    next.verseStart <= passage.verseEnd + REACH[passage.relation]
  );
}

/** One list from the ranked lists of the verses studied. What several of them rank high leads. */
export function mergeRelated(lists: RelatedPassage[][], studied: VerseRef[]): RelatedPassage[] {
  const all = lists
    .flatMap((list) => list.map((passage, rank) => ({ passage, score: 1 / (rank + 2) })))
    .sort((a, b) => byRelation(a, b) || inBibleOrder(a, b));

  const joined: Scored[] = [];
  for (const { passage, score } of all) {
    const last = joined.at(-1);
    if (last && continues(last.passage, passage)) {
      last.passage.verseEnd = Math.max(last.passage.verseEnd, passage.verseEnd);
      last.score += score;
    } else {
      joined.push({ passage: { ...passage }, score });
    }
  }

  const ranked = joined
    .sort((a, b) => byRelation(a, b) || b.score - a.score)
    .map(({ passage }) => passage);
  const close = ranked.filter(({ relation }) => relation !== 'other');
  const isStudied = (passage: RelatedPassage): boolean =>
    studied.some((ref) => holdsVerse(passage, ref));
  const isListedAbove = (passage: RelatedPassage, rank: number): boolean =>
    close.slice(0, rank).some((above) => overlaps(above, passage));
  return ranked.filter((passage, rank) => !isStudied(passage) && !isListedAbove(passage, rank));
}
