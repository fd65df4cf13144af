import { foldText } from '@/domain/fold-text';
import { type Citation, findCitations } from '@/domain/prose';
import { cutAtSpans } from '@/domain/spans';
import { verseExists } from '@/domain/verse-numbering';

/** An introduction, a chapter's commentary or a day's devotional, with its file and heading. */
export type ProseUnit = { place: string; text: string };

const QUOTATION = /“[^”]*”/g;
const LEAST_QUOTED_WORDS = 4;
const RUN_WORDS = 8;
const MOST_USES_OF_A_RUN = 3;

function wordsOf(text: string): string[] {
  return foldText(text).replace(/['-]/g, '').match(/\w+/g) ?? [];
}

function runsOf(words: string[], length: number): string[] {
  return words.slice(length - 1).map((_, first) => words.slice(first, first + length).join(' '));
}

function exists({ first, last }: Citation): boolean {
  const runsForward =
    last.chapter > first.chapter || (last.chapter === first.chapter && last.verse >= first.verse);
  return verseExists(first) && verseExists(last) && runsForward;
}

export function findReferenceFaults({ place, text }: ProseUnit): string[] {
  return findCitations(text)
    .filter((citation) => !exists(citation))
    .map(({ start, end }) => `${place}: ${text.slice(start, end)} does not exist`);
}

/** The reader may have any translation open, so the prose must name the one that it means. */
export function findUnnamedTranslations({ place, text }: ProseUnit): string[] {
  const phrases = text.match(/\b(this|our) (translation|version)\b/gi) ?? [];
  return phrases.map((phrase) => `${place}: "${phrase}" names no translation`);
}

/** `scripture` is each translation as one text, since a quotation may run across verses. */
export function findQuotationFaults(units: ProseUnit[], scripture: string[]): string[] {
  const searchable = scripture.map((text) => ` ${wordsOf(text).join(' ')} `);
  function isScripture(quoted: string): boolean {
    const words = wordsOf(quoted);
    return (
      words.length < LEAST_QUOTED_WORDS ||
      searchable.some((text) => text.includes(` ${words.join(' ')} `))
    );
  }
  return units.flatMap(({ place, text }) =>
    (text.match(QUOTATION) ?? [])
      .filter((quotation) => !quotation.split(/…|\.\.\./).every(isScripture))
      .map((quotation) => `${place}: ${quotation} is in none of the translations`),
  );
}

/** The writer's own words: what is left between quotations, references and paragraph breaks. */
function ownStretches(text: string): string[] {
  return text
    .replace(QUOTATION, '\n\n')
    .split('\n\n')
    .flatMap((part) =>
      cutAtSpans({ start: 0, end: part.length }, findCitations(part))
        .filter(({ marked }) => !marked)
        .map(({ start, end }) => part.slice(start, end)),
    );
}

export function findRepeatedRuns(units: ProseUnit[]): string[] {
  const placesByRun = new Map<string, string[]>();
  for (const { place, text } of units) {
    const runs = new Set(
      ownStretches(text).flatMap((stretch) => runsOf(wordsOf(stretch), RUN_WORDS)),
    );
    for (const run of runs) placesByRun.set(run, [...(placesByRun.get(run) ?? []), place]);
  }
  return [...placesByRun]
    .filter(([, places]) => places.length > MOST_USES_OF_A_RUN)
    .map(([run, places]) => `${places.join('; ')}: all use "${run}"`);
}
