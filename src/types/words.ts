import type { Span, VerseRef, VerseText } from './bible';
import type { Memory } from './study';

/** A Strong's number with its letter and no leading zero: "H430" or "G26". */
export type StrongsId = string;

/** A KJV phrase and its numbers, the meaningful one first. */
export type WordTag = Span & { strongsIds: StrongsId[] };

/** Tags by verse number, in reading order. A psalm's title is verse 0. */
export type ChapterTags = Partial<Record<number, WordTag[]>>;

/** One number on one phrase. `mark` is the part of the phrase that translates it. */
export type WordUse = { id: StrongsId; phrase: Span; mark: Span; renderingId?: number };

/** A stretch of a definition. A link's text is the id that it opens. */
export type TextPart = { kind: 'plain' | 'hebrew' | 'link'; text: string };

/** One way that the KJV translates an entry. A verse with two renderings counts for both. */
export type Rendering = { id: number; label: string; verseCount: number };

export type WordLanguage = 'hebrew' | 'aramaic' | 'greek';

export type WordSummary = {
  id: StrongsId;
  language: WordLanguage;
  /** A number that Strong skipped. All of its texts are empty. */
  isUnused: boolean;
  lemma: string;
  transliteration: string;
  gloss: string;
  definition: TextPart[];
};

/** A Hebrew or Greek word, with the phrase that the KJV has for it in one verse. */
export type PassageWord = VerseRef & { phrase: string; word: Omit<WordSummary, 'definition'> };

/** Word Study, open on the entries behind one phrase. */
export type WordView = {
  strongsIds: StrongsId[];
  /** The entries opened so far, one from a link in another. */
  path?: StrongsId[];
  memory?: Memory;
};

export type WordEntry = WordSummary & {
  pronunciation: string;
  /** Strong's own list of the KJV's renderings. */
  kjvUsage: TextPart[];
  /** Null for a small word whose uses mostly have no tag. It has no renderings either. */
  verseCount: number | null;
  /** Counted from the tagged text, commonest first. */
  renderings: Rendering[];
};

export type WordVersesQuery = { id: StrongsId; renderingId?: number };

/** A psalm's title is listed as verse 0. */
export type WordVerse = VerseText & { marks: Span[] };

/** Search terms from `first` to `last` that answer one typed word, and how well. */
export type TermRange = { word: string; first: string; last: string; weight: number };
