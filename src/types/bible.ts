export type TranslationId = 'WEB' | 'KJV' | 'ASV' | 'BBE';
export type Translation = { id: TranslationId; name: string; hasStrongs: boolean };

export type Testament = 'OT' | 'NT';

export type Book = {
  number: number;
  /** The USFM code, which links use. */
  code: string;
  /** The name that the reference parser uses. */
  osis: string;
  name: string;
  /** For where the name does not fit: eight characters at most. */
  shortName: string;
  testament: Testament;
  chapterCount: number;
};

export type ChapterRef = { book: number; chapter: number };
export type VerseRef = ChapterRef & { verse: number };
export type Passage = ChapterRef & { verseStart: number; verseEnd: number };
export type ReadingPosition = VerseRef & { translationId: TranslationId };

/** Characters `start` up to, but not including, `end`. */
export type Span = { start: number; end: number };

export type TextStyleName = 'added' | 'divineName';
export type StyledSpan = [start: number, end: number, style: TextStyleName];

/** Starts a paragraph, a line of poetry, such a line after a gap, or an indented line. */
export type BreakKind = 'prose' | 'line' | 'stanza' | 'indent';
export type LineBreak = [offset: number, kind: BreakKind];

/** A psalm's title, or a letter of Psalm 119. */
export type Heading = { kind: 'title' | 'letter'; text: string };

/** How a verse is printed. Offsets count characters of its plain text. */
export type VerseLayout = { heading?: Heading; breaks?: LineBreak[]; styles?: StyledSpan[] };

export type Verse = { verse: number; text: string; layout: VerseLayout };
export type Chapter = ChapterRef & { translationId: TranslationId; verses: Verse[] };
export type VerseText = VerseRef & { text: string };
