export type TranslationId = 'WEB' | 'KJV' | 'ASV' | 'BBE';
export type Translation = { id: TranslationId; name: string; hasStrongs: boolean };

export type Testament = 'OT' | 'NT';

export type BookGroup =
  | 'law'
  | 'history'
  | 'wisdom'
  | 'majorProphets'
  | 'minorProphets'
  | 'gospels'
  | 'paul'
  | 'otherLetters';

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
  group: BookGroup;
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

/** Starts a paragraph, a line of poetry, such a line after a gap, an indented line, or a Selah. */
export type BreakKind = 'prose' | 'line' | 'stanza' | 'indent' | 'selah';
export type LineBreak = [offset: number, kind: BreakKind];

/** A psalm's title, or a letter of Psalm 119. */
export type Heading = { kind: 'title' | 'letter'; text: string };

/** Who speaks in the Song of Solomon, from the line that starts at the offset. */
export type SpeakerLabel = [offset: number, name: string];

/** A translators' note, with the words that it follows. One that opens a verse follows none. */
export type Footnote = { after: string; text: string };

/** How a verse is printed. Offsets count characters of its plain text. */
export type VerseLayout = {
  heading?: Heading;
  breaks?: LineBreak[];
  styles?: StyledSpan[];
  speakers?: SpeakerLabel[];
  footnotes?: Footnote[];
};

export type Verse = { verse: number; text: string; layout: VerseLayout };
export type Chapter = ChapterRef & { translationId: TranslationId; verses: Verse[] };
export type VerseText = VerseRef & { text: string };
