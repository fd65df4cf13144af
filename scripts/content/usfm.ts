import { type ChapterObject, type VerseObject, toJSON } from 'usfm-js';

import { BOOKS } from '@/constants/books';
import type {
  BreakKind,
  Footnote,
  Heading,
  LineBreak,
  Span,
  SpeakerLabel,
  StyledSpan,
  TextStyleName,
  TranslationId,
  VerseRef,
} from '@/types/bible';

import { readInput } from './inputs';

export type TaggedSpan = Span & { strongsIds: string[] };
export type MarkedText = {
  text: string;
  breaks: LineBreak[];
  styles: StyledSpan[];
  tags: TaggedSpan[];
  speakers: SpeakerLabel[];
  footnotes: Footnote[];
  /** Where its quotations come from, as the WEB prints them: "Isaiah 57:15; 66:2". */
  sources: string[];
};
export type SourceVerse = VerseRef & MarkedText & { heading?: Heading & MarkedText };

const BREAKS: Record<string, BreakKind> = {
  p: 'prose',
  q1: 'line',
  q2: 'indent',
  b: 'stanza',
  qs: 'selah',
};
const HEADINGS: Record<string, Heading['kind']> = { d: 'title', qa: 'letter' };
const STYLES: Record<string, TextStyleName> = {
  add: 'added',
  nd: 'divineName',
  '+nd': 'divineName',
};

const WORDS_BEFORE_A_FOOTNOTE = 3;

/** Footnotes are `\f + \ft Words\f*`, and sources of quotations `\x - \xt References\x*`. */
function appendNote(target: MarkedText, { tag, content = '', nextChar }: VerseObject): void {
  const text = content.replace(/^[+-] \\[fx]t /, '');
  const lastWords = target.text.split(' ').slice(-WORDS_BEFORE_A_FOOTNOTE).join(' ');
  const after = lastWords.replace(/[“”‘()]|\W+$/g, '');
  if (tag === 'f') target.footnotes.push({ after, text });
  else target.sources.push(text);
  if (nextChar) target.text += ' ';
}

function appendWords(target: MarkedText, object: VerseObject): void {
  const { tag = '', text = '', children = [], strong, 'x-divine': divine } = object;
  const start = target.text.length;
  // A stanza's gap is followed by its first line's marker, which adds nothing.
  if (tag in BREAKS && target.breaks.at(-1)?.[0] !== start)
    target.breaks.push([start, BREAKS[tag]]);
  // usfm-js gives the space after a note as its `nextChar`, and sometimes in the next text too.
  target.text = (target.text + text).replace(/[\n ]+/g, ' ');
  const end = target.text.length;
  if (tag in STYLES && text) target.styles.push([start, end, STYLES[tag]]);
  if (strong) target.tags.push({ start, end, strongsIds: strong.split(',') });
  if (divine) {
    const nameStart = start + text.indexOf(divine);
    target.styles.push([nameStart, nameStart + divine.length, 'divineName']);
  }
  for (const child of children) appendWords(target, child);
}

function toMarkedText(objects: VerseObject[]): MarkedText {
  const marked: MarkedText = {
    text: '',
    breaks: [],
    styles: [],
    tags: [],
    speakers: [],
    footnotes: [],
    sources: [],
  };
  for (const object of objects) {
    const { tag, text = '', content } = object;
    if (tag === 'sp') marked.speakers.push([marked.text.length, text.trim()]);
    else if (content) appendNote(marked, object);
    else appendWords(marked, object);
  }
  return { ...marked, text: marked.text.trimEnd() };
}

type VerseParts = { body: VerseObject[]; nextHeading: VerseObject[]; nextBreaks: VerseObject[] };

/** usfm-js leaves the heading, speaker and breaks that open a verse at the end of the one before. */
function splitOffNextVerse(objects: VerseObject[]): VerseParts {
  const breaksStart =
    objects.findLastIndex(
      ({ tag, text, content, children }) => tag !== 'sp' && (text || content || children),
    ) + 1;
  const headingStart = objects.findIndex(({ tag = '' }) => tag in HEADINGS);
  const bodyEnd = headingStart === -1 ? breaksStart : headingStart;
  return {
    body: objects.slice(0, bodyEnd),
    nextHeading: objects.slice(bodyEnd, breaksStart),
    nextBreaks: objects.slice(breaksStart),
  };
}

function toVerses(
  book: number,
  chapter: number,
  { front, ...numbered }: ChapterObject,
): SourceVerse[] {
  const verses: SourceVerse[] = [];
  let before = splitOffNextVerse(front.verseObjects);
  for (const [verse, { verseObjects }] of Object.entries(numbered)) {
    const parts = splitOffNextVerse(verseObjects);
    const headingTag = before.nextHeading[0]?.tag;
    verses.push({
      book,
      chapter,
      verse: Number(verse),
      ...toMarkedText([...before.nextBreaks, ...parts.body]),
      heading: headingTag
        ? { kind: HEADINGS[headingTag], ...toMarkedText(before.nextHeading) }
        : undefined,
    });
    before = parts;
  }
  return verses;
}

const parsed: Partial<Record<TranslationId, SourceVerse[]>> = {};

/** Every verse of a translation, in order. Several databases are built from one parse. */
export function readTranslation(translationId: TranslationId): SourceVerse[] {
  parsed[translationId] ??= BOOKS.flatMap(({ number, code }) => {
    const name = `${String(number).padStart(2, '0')}-${code}.usfm`;
    const usfm = readInput(`content/bibles/${translationId.toLowerCase()}/${name}`);
    return Object.entries(toJSON(usfm).chapters).flatMap(([chapter, verses]) =>
      toVerses(number, Number(chapter), verses),
    );
  });
  return parsed[translationId];
}
