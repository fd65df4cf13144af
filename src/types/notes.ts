import type { Passage, ReadingPosition, TranslationId, VerseRef, VerseText } from './bible';

export type HighlightColour = 'yellow' | 'green' | 'blue' | 'pink';

/** Times are ISO 8601 in UTC with milliseconds, so they sort as text. */
type Stamped = { id: string; createdAt: string; updatedAt: string };

/** A highlight belongs to a verse of one translation. */
export type Highlight = Stamped & ReadingPosition & { colour: HighlightColour };

/** Verses as one translation numbers and words them. */
export type TranslatedPassage = Passage & { translationId: TranslationId };

/** Neighbouring verses that were highlighted together, which Notes shows as one card. */
export type HighlightRun = MarkCursor & TranslatedPassage & { colour: HighlightColour };

/** A mark's place in the list, which runs from the highest of these to the lowest. */
export type MarkCursor = { createdAt: string; id: string };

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
export type Mark = (Note & { kind: 'note' }) | (HighlightRun & { kind: 'highlight' });

/** Verses, and the translation that they were taken from. */
export type Quote = { translationId: TranslationId; verses: VerseText[] };

/** A mark matches if its search text holds every term, or if it lies in the place. */
export type MarkSearch = {
  terms: string[];
  place?: { book: number; chapter?: number; verse?: number };
};

/** A note as it is stored, with the folded text that searches look through. */
export type SearchableNote = Note & { searchText: string };
