import { TRANSLATION_IDS } from '@/constants/translations';
import type { ChapterRef, Passage, TranslationId, VerseRef } from '@/types/bible';
import type { TranslatedPassage } from '@/types/notes';

import { isSameChapter } from './chapters';
import { firstVerseOf } from './passages';
import {
  isOmitted,
  isSameVerse,
  lastVerseOf,
  verseIn,
  versesIn,
  versesOf,
} from './verse-numbering';

function wholeChapter({ book, chapter }: ChapterRef): Passage {
  return { book, chapter, verseStart: 1, verseEnd: lastVerseOf({ book, chapter }) };
}

/** Whether two passages have a verse in common, however each is numbered. */
export function sharesWords(one: Passage, other: Passage): boolean {
  if (one.book !== other.book) return false;
  const refs = versesIn('KJV', one);
  return versesIn('KJV', other).some((ref) => refs.some((own) => isSameVerse(own, ref)));
}

/** The chapters of its book under which any translation numbers this chapter's words. */
export function chaptersSharing(chapter: ChapterRef): number[] {
  const refs = TRANSLATION_IDS.flatMap((id) => versesIn(id, wholeChapter(chapter)));
  return [...new Set(refs.map((ref) => ref.chapter))];
}

/** The verses that carry a note's marker. If all are omitted, the one before them does. */
export function markedVerses(translationId: TranslationId, note: Passage): VerseRef[] {
  const refs = versesIn(translationId, note);
  return refs.length > 0 ? refs : [{ ...firstVerseOf(note), verse: note.verseStart - 1 }];
}

/**
 * A passage as a translation numbers it. Another translation stands in where this one omits its
 * first verse, or prints part of it in another chapter.
 */
export function printedPassage(wanted: TranslationId, passage: Passage): TranslatedPassage {
  const refs = versesOf(passage);
  const endsIn = (id: TranslationId): VerseRef[] =>
    [refs[0], refs[refs.length - 1]].map((ref) => verseIn(id, ref));
  const translationId =
    [wanted, ...TRANSLATION_IDS].find((id) => {
      const [first, last] = endsIn(id);
      return isSameChapter(first, last) && !isOmitted(id, first);
    }) ?? wanted;
  const [{ book, chapter, verse }, last] = endsIn(translationId);
  return { translationId, book, chapter, verseStart: verse, verseEnd: last.verse };
}

/** The last verse that a translation prints in a chapter. */
export function lastVerseIn(translationId: TranslationId, chapter: ChapterRef): number {
  const refs = versesIn(translationId, wholeChapter(chapter));
  return Math.max(...refs.filter((ref) => isSameChapter(ref, chapter)).map(({ verse }) => verse));
}
