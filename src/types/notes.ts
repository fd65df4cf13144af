import type { Passage, TranslationId, VerseRef, VerseText } from './bible';

export type HighlightColour = 'yellow' | 'green' | 'blue' | 'pink';

/** Times are ISO 8601 in UTC with milliseconds, so they sort as text. */
type Stamped = { id: string; createdAt: string; updatedAt: string };

/** A highlight belongs to a verse of one translation. */
export type HighlightPlace = VerseRef & { translationId: TranslationId };
export type Highlight = Stamped & HighlightPlace & { colour: HighlightColour };

/** What the editor holds. */
export type NoteDraft = Passage & { text: string };
export type Note = Stamped & NoteDraft;

/** What the editor was opened for: a new note on a verse, or a saved note. */
export type NoteTarget = VerseRef | { noteId: string };

export type ChapterMarks = {
  /** By verse number. */
  highlights: Partial<Record<number, HighlightColour>>;
  /** By first verse, then oldest first. */
  notes: Note[];
};

export type AllMarks = { notes: Note[]; highlights: Highlight[] };
export type Mark = (Note & { kind: 'note' }) | (Highlight & { kind: 'highlight' });

/** Verses, and the translation that they were taken from. */
export type Quote = { translationId: TranslationId; verses: VerseText[] };

/** A mark matches if its search text holds every term, or if it lies in the place. */
export type MarkSearch = {
  terms: string[];
  place?: { book: number; chapter?: number; verse?: number };
};

/** A mark as it is stored, with the folded text that searches look through. */
export type Searchable<Item> = Item & { searchText: string };
