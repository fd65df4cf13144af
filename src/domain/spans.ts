import type { Span } from '@/types/bible';

/** A stretch of text, with the marked span that covers it if there is one. */
export type Cut<Marked extends Span> = Span & { marked?: Marked };

/** Cuts `whole` wherever a marked span starts or ends. The spans are in order of their starts. */
export function cutAtSpans<Marked extends Span>(whole: Span, spans: Marked[]): Cut<Marked>[] {
  const cuts: Cut<Marked>[] = [];
  let reached = whole.start;
  for (const marked of spans) {
    const start = Math.max(marked.start, reached);
    const end = Math.min(marked.end, whole.end);
    if (start >= end) continue;
    if (start > reached) cuts.push({ start: reached, end: start });
    cuts.push({ start, end, marked });
    reached = end;
  }
  if (reached < whole.end) cuts.push({ start: reached, end: whole.end });
  return cuts;
}

/** The words within a span, each with the space that follows it. */
export function wordSpans(text: string, { start, end }: Span): Span[] {
  return [...text.slice(start, end).matchAll(/[^ ]+ */g)].map((word) => ({
    start: start + word.index,
    end: start + word.index + word[0].length,
  }));
}
