import type { Footnote, Verse } from '@/types/bible';

/** The BBE's marks for a gap in the text. */
const GAPS = { lostWords: '***', uncertainWords: '...' };
/** The WEB's names for its sources. It uses MT only in the New Testament, for the Majority Text. */
const SOURCES = ['TR', 'NU', 'MT', 'LXX', 'DSS'] as const;

/** A mark or abbreviation that a translation uses and does not explain. */
type Term = keyof typeof GAPS | (typeof SOURCES)[number];

export type VerseNotes = { footnotes: (Footnote & { verse: number })[]; terms: Term[] };

/** The translators' notes on some verses, and the terms in either that need explaining. */
export function verseNotes(verses: Verse[]): VerseNotes {
  const footnotes = verses.flatMap(({ verse, layout }) =>
    (layout.footnotes ?? []).map((footnote) => ({ verse, ...footnote })),
  );
  const footnoteWords = footnotes.flatMap(({ text }) => text.split(/\W+/));
  const gaps = (['lostWords', 'uncertainWords'] as const).filter((gap) =>
    verses.some(({ text }) => text.includes(GAPS[gap])),
  );
  const sources = SOURCES.filter((source) => footnoteWords.includes(source));
  return { footnotes, terms: [...gaps, ...sources] };
}
