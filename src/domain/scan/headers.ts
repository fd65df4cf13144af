import type { Book } from '@/types/bible';
import type { Stretch } from '@/types/scan';

import { bookNamed } from './book-names';
import { MAX_CHAPTERS_ON_PAGE, readHeaderNumbers } from './header-numbers';

/** A running header, on line `line`. It has no stretch if it names only the book. */
export type Header = { line: number; book: number; stretch: Stretch | null };

const MAX_HEADER_LENGTH = 48;
/** Facing pages can hold 2 John, 3 John and Jude. More names than that are a table of contents. */
const MAX_BOOKS_IN_VIEW = 3;

const PAGE = String.raw`\d{1,4}`;
const NAME = String.raw`(?:[1-5][.,]? ?)?\p{L}[\p{L}\p{M}.'’ -]*?[\p{L}\p{M}]`;
const CHAPTER_WORD = String.raw`(?:ch|(?:ch|c|k)ap\p{L}*)\.? `;
const NUMERAL = String.raw`(?:\d{1,3}|(?<!\p{L})[ivxlc]+)`;
const NUMBERS = String.raw`(?:${CHAPTER_WORD})?(${NUMERAL}(?: ?[-:.,] ?${NUMERAL}){0,3})\.?`;

const HEADER_LINE = new RegExp(
  `^(?:${PAGE} )??(${NAME})[.,]{0,2} ?(?:${NUMBERS})?(?: ${PAGE})?$`,
  'u',
);
const NUMBERS_LINE = new RegExp(`^${NUMBERS}$`, 'u');
/** A footnote's reference ends its sentence, and a line of text can end on a name. */
const SENTENCE_END = /(:[\d–-]+|\p{Ll}{3})[.,]$/u;
/** Beyond "Song of Songs" and "Gospel according to", small initials mean running text. */
const RUNNING_TEXT = /^\P{L}*\p{Ll}|( \p{Ll}.*){3}/u;
/** A whole line such as "Isaiah 40:3": no capitals and no page number to mark it as a header. */
const CITATION = /^\d?\D*\p{Ll} ?\d+[:.]\d+([-–]\d+)?$/u;
const REFERENCE = /\p{L}\.? ?\d+[:.,] ?\d/u;
const SHORT_LINE = 24;
/** Even over the last of four columns, a header comes before this share of the lines. */
const FOOT_OF_PAGE = 0.85;

/** Digits, with the letters that they are misread as. */
const MISREAD_NUMBER = /\b(?=\w*\d)[\dlOS]+\b(?!\p{L})/gu;

function mendNumbers(line: string): string {
  return line.replace(MISREAD_NUMBER, (number) =>
    number.replaceAll('l', '1').replaceAll('O', '0').replaceAll('S', '5'),
  );
}

/** The line as the patterns expect it, or nothing if it cannot be part of a header. */
function tidy(line: string): string {
  if (RUNNING_TEXT.test(line)) return '';
  // A table of contents leads from name to number with dots.
  const spaced = line.replace(/([\s|•·…]|\.( ?\.){2,})+/g, ' ').trim();
  if (spaced.length > MAX_HEADER_LENGTH || SENTENCE_END.test(line)) return '';
  return mendNumbers(spaced).normalize('NFKC').toLowerCase().replace(/[–—]/g, '-');
}

/** For a name on a line of its own, the chapter from whichever other line is surely one. */
function numbersElsewhere(book: Book, lines: string[], nameLine: number): Stretch | null {
  const found = lines.flatMap((text, line) => {
    const numbers = NUMBERS_LINE.exec(text)?.[1];
    const stretch = numbers && readHeaderNumbers(book, numbers);
    return stretch ? [{ text, line, stretch }] : [];
  });
  // A bare number may be a page's or a verse's, and among many others even "3:16" is in a table.
  const spelt = found.filter(({ text }) => /[-:, ]/.test(text));
  const surest =
    (spelt.length <= MAX_CHAPTERS_ON_PAGE ? spelt[0] : undefined) ??
    found.find(({ line }) => line === nameLine + 1 || found.length === 1);
  return surest?.stretch ?? null;
}

/** Margins and footnotes list their references one under another, to this book and that. */
function isInReferenceList(lines: string[], { line }: Header): boolean {
  const name = /\p{L}+/u.exec(lines[line])?.[0] ?? '';
  return [lines[line - 1], lines[line + 1]].some(
    (other = '') => other.length < SHORT_LINE && REFERENCE.test(other) && !other.includes(name),
  );
}

/** "John 3:16" alone could be a header or a cross-reference, so it yields to a surer header. */
function withoutCitations(headers: Header[], lines: string[]): Header[] {
  const sure = headers.filter(({ line }) => !CITATION.test(lines[line]));
  if (sure.some(({ stretch }) => stretch)) return sure;
  const isFootnote = ({ line }: Header): boolean => line > lines.length * FOOT_OF_PAGE;
  return headers.filter(
    (header) => sure.includes(header) || !(isFootnote(header) || isInReferenceList(lines, header)),
  );
}

/** The lines that are a book's name with nothing but chapter, verse and page numbers. */
export function findHeaders(printedLines: string[]): Header[] {
  const lines = printedLines.map(tidy);
  const headers = lines.flatMap((text, line) => {
    const [, name, numbers = ''] = HEADER_LINE.exec(text) ?? [];
    const book = name && bookNamed(name);
    if (!book) return [];
    const stretch = readHeaderNumbers(book, numbers) ?? numbersElsewhere(book, lines, line);
    return [{ line, book: book.number, stretch }];
  });
  const running = withoutCitations(headers, printedLines);
  return new Set(running.map(({ book }) => book)).size > MAX_BOOKS_IN_VIEW ? [] : running;
}
