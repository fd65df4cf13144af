import type { Span } from '@/types/bible';
import type { WordTag, WordUse } from '@/types/words';

/** The Hebrew object marker and the Greek article, which ride on the tags of other words. */
export const RIDERS = ['H853', 'G3588'];

/** Gathers the numbers that share a phrase. The uses are in reading order. */
export function toTags(uses: WordUse[]): WordTag[] {
  const tags: WordTag[] = [];
  for (const { id, phrase } of uses) {
    const last = tags[tags.length - 1];
    if (last?.start === phrase.start) last.strongsIds.push(id);
    else tags.push({ start: phrase.start, end: phrase.end, strongsIds: [id] });
  }
  return tags;
}

/** The words to mark in a verse: its renderings, or one of them. With none, the tagged phrases. */
export function marksOf(uses: WordUse[], renderingId?: number): Span[] {
  const rendered = uses.filter((use) => use.renderingId !== undefined);
  return (rendered.length > 0 ? rendered : uses)
    .filter((use) => renderingId === undefined || use.renderingId === renderingId)
    .map(({ mark }) => mark);
}
