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

/** One row of the page's list: a paragraph, a line of poetry or a heading. */
export type PageRow = { kind: BreakKind | Heading['kind']; pieces: Piece[] };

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

function headingRows({ verse, layout: { heading } }: Verse): PageRow[] {
  if (!heading) return [];
  const whole = pieceOf({ verse, text: heading.text, layout: {} }, 0, heading.text.length);
  return [{ kind: heading.kind, pieces: [{ ...whole, opensVerse: false, closesVerse: false }] }];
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
      const opensPoem = kind === 'line' && !isPoetryRow(rows.at(-1));
      rows.push({
        kind: opensPoem ? 'stanza' : kind,
        pieces: [pieceOf(verse, start, endOf(index + 1))],
      });
    });
  }
  return rows;
}

/** A chapter with a row for each verse, for Strong's tags and for screen readers. */
export function verseRows(verses: Verse[]): PageRow[] {
  return verses.flatMap((verse): PageRow[] => [
    ...headingRows(verse),
    { kind: 'prose', pieces: [pieceOf(verse, 0, verse.text.length)] },
  ]);
}

export function isHeadingRow({ kind }: PageRow): boolean {
  return kind === 'title' || kind === 'letter';
}

export function isPoetryRow(row: PageRow | undefined): boolean {
  return row !== undefined && row.kind !== 'prose' && !isHeadingRow(row);
}
