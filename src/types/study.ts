import type { Passage, TranslationId, VerseRef, VerseText } from './bible';

/** `body` is paragraphs parted by blank lines, with *italics* and references written in full. */
export type CommentarySection = Passage & { title: string; body: string };

/** The days of Holy Week that have a reading of their own. */
export const HOLY_DAYS = ['palm-sunday', 'maundy-thursday', 'good-friday', 'easter-day'] as const;
export type HolyDay = (typeof HOLY_DAYS)[number];

/** A number is a day of the year, from 1 to 366. */
export type DevotionalDay = HolyDay | number;

export type Devotional = {
  day: DevotionalDay;
  title: string;
  passage: Passage;
  body: string;
  prayer: string;
};

export type MapItem = { id: number; title: string; caption: string };

export type Commentary = { sections: CommentarySection[]; maps: MapItem[] };

/** What a passage is to the verse being studied, the closest first. */
export const RELATIONS = ['source', 'parallel', 'quotation', 'other'] as const;
export type Relation = (typeof RELATIONS)[number];

export type RelatedPassage = Passage & { relation: Relation };

export type RelatedText = { passage: Passage; relation: Relation; verses: VerseText[] };

export type RelatedList = { best: RelatedText[]; total: number };

/** A translation that omits the verse has none. */
export type ComparedVerse = {
  at: VerseRef;
  wordings: { translationId: TranslationId; verse?: VerseText }[];
};

/** How the parts of a sheet or screen stood when it was left, by name: scrolls, filters and the like. */
export type Memory = [name: string, value: unknown][];
