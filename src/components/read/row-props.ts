import type { PageRow } from '@/domain/page-rows';
import type { BookType } from '@/hooks/use-book-type';
import type { VerseMark } from '@/hooks/use-verse-marks';
import type { ChapterRef, Passage, VerseRef } from '@/types/bible';
import type { StrongsId } from '@/types/words';

/** `print` sets paragraphs and poetry. The other two give each verse a row. */
export type PageMode = 'print' | 'strongs' | 'screenReader';

/** All that the page reports. */
export type PageActions = {
  /** Selects the verse or, while reading aloud, reads from it. */
  pressVerse: (ref: VerseRef) => void;
  openNotes: (ref: VerseRef) => void;
  openWord: (strongsIds: StrongsId[]) => void;
  openChapter: (chapter: ChapterRef) => void;
  turnTo: (chapter: ChapterRef) => void;
  show: (inView: Passage) => void;
  scrollTo: (inView: Passage) => void;
};

export type RowProps = {
  chapter: ChapterRef;
  row: PageRow;
  /** One for each of the row's pieces. */
  marks: VerseMark[];
  type: BookType;
  actions: PageActions;
};
