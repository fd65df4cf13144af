import { CHAPTERS, chapterIndex } from '@/domain/chapters';
import { findCitations } from '@/domain/prose';
import { verseExists } from '@/domain/verse-numbering';
import type { ChapterRef } from '@/types/bible';

/** The chapters of a map's `passages`, each of which is like "Acts 7" or "Acts 13-18". */
export function chaptersOfMap(passages: string[]): ChapterRef[] {
  return passages.flatMap((passage) => {
    const [cited] = findCitations(passage);
    if (!cited || !verseExists(cited.last))
      throw new Error(`A map lists “${passage}”, which is not a chapter or a run of chapters.`);
    return CHAPTERS.slice(chapterIndex(cited.first), chapterIndex(cited.last) + 1);
  });
}
