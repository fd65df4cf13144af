import type { BreakKind, Heading, Span, StyledSpan, Verse } from '@/types/bible';

/** The part of one verse, or of its heading, that falls in one row. */
export type Piece = Span & {
  verse: number;
  /** The whole verse or heading, which `start`, `end` and `styles` count into. */
  text: string;
  styles: StyledSpan[];
  opensVerse: boolean;
  closesVerse: boolean;
};

type HeadingKind = Heading['kind'] | 'speaker';

/** One row of the page: a paragraph, a line of poetry or a heading. */
export type PageRow = { kind: BreakKind | HeadingKind; pieces: Piece[] };

/** Android styles a Text reliably up to 255 spans, and spends about six on each run. */
const MOST_RUNS_IN_A_ROW = 40;

function pieceOf({ verse, text, layout }: Verse, start: number, end: number): Piece {
  const styles = layout.styles ?? [];
  return {
    verse,
    text,
    styles,
    start,
    end,
    opensVerse: start === 0,
    closesVerse: end === text.length,
  };
}

function headingRow(kind: HeadingKind, verse: number, text: string): PageRow {
  const whole = pieceOf({ verse, text, layout: {} }, 0, text.length);
  return { kind, pieces: [{ ...whole, opensVerse: false, closesVerse: false }] };
}

function headingRows({ verse, layout: { heading } }: Verse): PageRow[] {
  return heading ? [headingRow(heading.kind, verse, heading.text)] : [];
}

function speakerRows({ verse, layout: { speakers = [] } }: Verse, start: number): PageRow[] {
  return speakers
    .filter(([offset]) => offset === start)
    .map(([, name]) => headingRow('speaker', verse, name));
}

/** A verse is its number and its text, and each styled word cuts the text twice more. */
function runCount(pieces: Piece[]): number {
  return pieces.reduce((sum, { styles }) => sum + 2 + 2 * styles.length, 0);
}

function continueLastRow(rows: PageRow[], piece: Piece): void {
  const last = rows[rows.length - 1];
  if (last.kind === 'prose' && runCount([...last.pieces, piece]) <= MOST_RUNS_IN_A_ROW) {
    last.pieces.push(piece);
  } else {
    rows.push({ kind: last.kind === 'prose' ? 'prose' : 'line', pieces: [piece] });
  }
}

/** A chapter as it is printed. */
export function paragraphRows(verses: Verse[]): PageRow[] {
  const rows: PageRow[] = [];
  for (const verse of verses) {
    const breaks = verse.layout.breaks ?? [];
    const endOf = (next: number): number => breaks[next]?.[0] ?? verse.text.length;
    rows.push(...headingRows(verse));
    if (endOf(0) > 0) continueLastRow(rows, pieceOf(verse, 0, endOf(0)));
    breaks.forEach(([start, kind], index) => {
      rows.push(...speakerRows(verse, start));
      const opensPoem = kind === 'line' && !isPoetryRow(rows.at(-1));
      rows.push({
        kind: opensPoem ? 'stanza' : kind,
        pieces: [pieceOf(verse, start, endOf(index + 1))],
      });
    });
  }
  return rows;
}

/** A row for each verse, or each speaker's part of one, for Strong's tags and screen readers. */
export function verseRows(verses: Verse[]): PageRow[] {
  return verses.flatMap((verse) => {
    const starts = [...new Set([0, ...(verse.layout.speakers ?? []).map(([offset]) => offset)])];
    const parts = starts.flatMap((start, index): PageRow[] => [
      ...speakerRows(verse, start),
      { kind: 'prose', pieces: [pieceOf(verse, start, starts[index + 1] ?? verse.text.length)] },
    ]);
    return [...headingRows(verse), ...parts];
  });
}

export function isHeadingRow({ kind }: PageRow): boolean {
  return kind === 'title' || kind === 'letter' || kind === 'speaker';
}

export function isPoetryRow(row: PageRow | undefined): boolean {
  return row !== undefined && row.kind !== 'prose' && !isHeadingRow(row);
}

export function rowLength({ pieces }: PageRow): number {
  return pieces.reduce((sum, { start, end }) => sum + end - start, 0);
}
