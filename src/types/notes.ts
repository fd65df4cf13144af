import type { Passage, ReadingPosition, TranslationId, VerseText } from './bible';

export type HighlightColour = 'yellow' | 'green' | 'blue' | 'pink';

/** Times are ISO 8601 in UTC with milliseconds, so they sort as text. */
type Stamped = { id: string; createdAt: string; updatedAt: string };

/** A highlight belongs to a verse of one translation. */
export type Highlight = Stamped & ReadingPosition & { colour: HighlightColour };

/** Verses as one translation numbers and words them. */
export type TranslatedPassage = Passage & { translationId: TranslationId };

/** What the list is ordered by, highest first. */
export type MarkCursor = { createdAt: string; id: string };

/** Neighbouring verses that were highlighted together, which Notes shows as one card. */
export type HighlightRun = MarkCursor & TranslatedPassage & { colour: HighlightColour };

/** What the editor holds. */
export type NoteContent = Passage & { text: string };
export type Note = Stamped & NoteContent;

/** A note as it is stored, with the folded text that searches look through. */
export type SearchableNote = Note & { searchText: string };

export type ChapterMarks = {
  /** By verse number. */
  highlights: Partial<Record<number, HighlightColour>>;
  /** By first verse, then oldest first. */
  notes: Note[];
};

export type AllMarks = { notes: Note[]; highlights: Highlight[] };
export type Mark = (Note & { kind: 'note' }) | (HighlightRun & { kind: 'highlight' });

export type Quote = TranslatedPassage & { verses: VerseText[] };

/** Finds the marks that hold every term, and those in any of the books. */
export type WordSearch = { kind: 'words'; terms: string[]; books: number[] };

/** Finds the marks on any of the passages, and the notes that cite one or hold the typed words. */
export type ReferenceSearch = { kind: 'reference'; passages: Passage[]; typed: string };

export type MarkSearch = WordSearch | ReferenceSearch;

/** Lets through the notes that are in one of the books, hold every term, or hold any clue. */
export type NoteSieve = { books: number[]; terms: string[]; clues: string[] };
