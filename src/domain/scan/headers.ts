import type { Book } from '@/types/bible';

import { foldText } from '../fold-text';
import { bookNamed } from './book-names';
import { readHeaderNumbers } from './header-numbers';
import type { Stretch } from './stretches';

/** A running header, on line `line`. It has no stretch if it names only the book. */
export type Header = { line: number; book: number; stretch: Stretch | null };

const MAX_HEADER_LENGTH = 48;

const PAGE = String.raw`\d{1,4}`;
const NAME = String.raw`(?:[1-5]\.? ?)?[a-z][a-z.' ]*?[a-z]`;
const CHAPTER_WORD = String.raw`(?:ch|chap|chapter|chapitre|cap|capitulo|kap|kapitel)\.? `;
const NUMERAL = String.raw`(?:\d{1,3}|\b[ivxlc]+)`;
const NUMBERS = String.raw`(?:${CHAPTER_WORD})?(${NUMERAL}(?: ?[-:.,] ?${NUMERAL}){0,3})\.?`;

const HEADER_LINE = new RegExp(`^(?:${PAGE} )??(${NAME})[.,]{0,2} ?(?:${NUMBERS})?(?: ${PAGE})?$`);
const NUMBERS_LINE = new RegExp(`^${NUMBERS}$`);
/** A footnote's reference ends its sentence, and a line of text can end on a name. */
const SENTENCE_END = /(:[\d–-]+|\p{Ll}{3})[.,]$/u;
/** Beyond "Song of Songs" and "Gospel according to", small initials mean running text. */
const RUNNING_TEXT = /^\P{L}*\p{Ll}|( \p{Ll}.*){3}/u;
/** A whole line such as "Isaiah 40:3": no capitals and no page number to mark it as a header. */
const CITATION = /^\d?\D*\p{Ll} ?\d+[:.]\d+([-–]\d+)?$/u;
const REFERENCE = /\p{L}\.? ?\d+[:.,] ?\d/u;
const SHORT_LINE = 24;

/** The line as the patterns expect it, or nothing if it cannot be part of a header. */
function tidy(line: string): string {
  if (line.length > MAX_HEADER_LENGTH || SENTENCE_END.test(line)) return '';
  if (RUNNING_TEXT.test(line)) return '';
  return foldText(line)
    .replace(/[–—]/g, '-')
    .replace(/[\s|•·]+/g, ' ')
    .trim();
}

/** For a name on a line of its own, the chapter from whichever other line is surely one. */
function numbersElsewhere(book: Book, lines: string[], nameLine: number): Stretch | null {
  const found = lines.flatMap((text, line) => {
    const numbers = NUMBERS_LINE.exec(text)?.[1];
    const stretch = numbers && readHeaderNumbers(book, numbers);
    return stretch ? [{ text, line, stretch }] : [];
  });
  const surest =
    found.find(({ text }) => /[-:, ]/.test(text)) ??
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
  return headers.filter((header) => sure.includes(header) || !isInReferenceList(lines, header));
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
  return withoutCitations(headers, printedLines);
}
