import type { Span, Testament, TranslationId, VerseRef } from './bible';

export type SearchQuery = { text: string; translationId: TranslationId; testament?: Testament };

/** Words that must follow one another. */
export type Phrase = string[];

/** One thing to find, in each way that its hyphens could be printed. */
export type SearchTerm = Phrase[];

/** A verse's row in the index is its ordinal. Verse keys would make the index a tenth larger. */
export type RowRange = [first: number, last: number];

/** How well a verse is known, from 0 to 100. */
export type RowFame = { row: number; fame: number };

/** One typed word. The rarer it is in the Bible, the more it weighs. */
export type SoughtWord = {
  /** Where it is in the typed text. */
  start: number;
  word: string;
  stem: string;
  weight: number;
  /** What a verse earns for each stem that may stand for the word, its own included. */
  weights: Map<string, number>;
};

export type Wording = { translationId: TranslationId; text: string };
export type MatchedText = { text: string; marks: Span[] };

export type FoundVerse = {
  /** In the numbering of the reader's translation. */
  ref: VerseRef;
  /** Absent where the reader's translation omits the verse. */
  own?: MatchedText;
  /** Another translation, when its wording is what matched. */
  other?: Wording & MatchedText;
};

/** Verses under a familiar name or a title of the commentary. They may run over several chapters. */
export type NamedPassage = { name: string; isFamiliar: boolean; first: VerseRef; last: VerseRef };

export type BestMatches = {
  verses: FoundVerse[];
  passages: NamedPassage[];
  /** The text is a passage's familiar name, so the passages come before the verses. */
  isNamed: boolean;
  /** The text that was sought instead, if a word of it was respelled or finished. */
  readAs?: string;
};

export type SearchCursor = { fromRow: number; total: number };

/** Some of the `total` verses that hold every typed word. */
export type SearchPage = {
  query: SearchQuery;
  total: number;
  verses: FoundVerse[];
  next?: SearchCursor;
  best?: BestMatches;
};
