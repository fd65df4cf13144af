import type { Passage } from './bible';

/** `body` is paragraphs parted by blank lines, with *italics* and references written in full. */
export type CommentarySection = Passage & { title: string; body: string };

export type Devotional = { dayOfYear: number; title: string; passage: Passage; body: string };

export type MapItem = { id: number; title: string; caption: string };

/** What a passage is to the verse being studied, the closest first. */
export const RELATIONS = ['source', 'parallel', 'quotation', 'other'] as const;
export type Relation = (typeof RELATIONS)[number];

export type RelatedPassage = Passage & { relation: Relation };
