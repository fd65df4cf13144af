import { BOOKS } from '@/constants/books';
import { TRANSLATION_IDS } from '@/constants/translations';
import type { ReadingPosition } from '@/types/bible';

import { verseExists, verseIn } from './verse-numbering';

const READ_PATH = /^\/?READ\/(\w+)\/(\w+)\/(\d+)(?:\/(\d+))?\/?(?:[?#].*)?$/;

/** The position that a path such as `read/KJV/JHN/3/16` names. The verse may be left off. */
export function positionOfLink(path: string): ReadingPosition | undefined {
  const [, translation, code, chapter, verse = '1'] = READ_PATH.exec(path.toUpperCase()) ?? [];
  const translationId = TRANSLATION_IDS.find((id) => id === translation);
  const book = BOOKS.find((candidate) => candidate.code === code);
  if (!translationId || !book) return undefined;
  const ref = verseIn(translationId, {
    book: book.number,
    chapter: Number(chapter),
    verse: Number(verse),
  });
  return verseExists(ref) ? { translationId, ...ref } : undefined;
}
