import type { PageRow } from '@/domain/page-rows';
import type { BookType } from '@/hooks/use-book-type';
import type { VerseMark } from '@/hooks/use-verse-marks';

/** `print` sets paragraphs and poetry. The other two give each verse a row. */
export type PageMode = 'print' | 'strongs' | 'screenReader';

export type PageActions = {
  /** Opens the verse's sheet or, while reading aloud, reads from it. */
  pressVerse: (verse: number) => void;
  openVerseSheet: (verse: number) => void;
  openWord: (strongsIds: string[]) => void;
};

export type RowProps = {
  row: PageRow;
  /** One for each of the row's pieces. */
  marks: VerseMark[];
  type: BookType;
  actions: PageActions;
};
