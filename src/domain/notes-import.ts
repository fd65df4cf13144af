import { z } from 'zod';

import { BOOKS } from '@/constants/books';
import { HIGHLIGHT_COLOURS, NOTES_FILE } from '@/constants/notes';
import { TRANSLATION_IDS } from '@/constants/translations';
import type { ChapterRef } from '@/types/bible';
import type { AllMarks, Mark } from '@/types/notes';

import { noteProblem, storableText } from './note-rules';
import { lastVerseOf, verseExists } from './verse-numbering';

/** `position` counts from 1 within the file's notes or highlights. `field` is the key at fault. */
type BadItem = { cause: 'badItem'; kind: Mark['kind']; position: number; field: string };
export type FileFault =
  | { cause: 'notText' | 'cutOff' | 'badJson' | 'notOurs' | 'newerVersion' }
  | BadItem;

const HEADER = z.object({ format: z.literal(NOTES_FILE.format), version: z.int().min(1) });
const LISTS = z.object({ notes: z.array(z.unknown()), highlights: z.array(z.unknown()) });

const TIME = z.iso.datetime({ offset: true }).transform((time) => new Date(time).toISOString());

const COMMON_FIELDS = {
  id: z.guid().toLowerCase(),
  book: z.int().min(1).max(BOOKS.length),
  chapter: z.int(),
  createdAt: TIME,
};

function chapterExists(ref: ChapterRef): boolean {
  return lastVerseOf(ref) > 0;
}

const NOTE = z
  .object({
    ...COMMON_FIELDS,
    verseStart: z.int().min(1),
    verseEnd: z.int(),
    text: z.string().overwrite(storableText),
    updatedAt: TIME,
  })
  .refine(chapterExists, { path: ['chapter'] })
  .superRefine((note, context) => {
    const problem = noteProblem(note);
    if (!problem) return;
    context.addIssue({ code: 'custom', path: [problem === 'badRange' ? 'verseEnd' : 'text'] });
  });

const HIGHLIGHT = z
  .object({
    ...COMMON_FIELDS,
    translationId: z.literal(TRANSLATION_IDS),
    verse: z.int(),
    colour: z.literal(HIGHLIGHT_COLOURS),
    updatedAt: TIME.nullish(),
  })
  .refine(chapterExists, { path: ['chapter'] })
  .refine(verseExists, { path: ['verse'] })
  .transform((item) => ({ ...item, updatedAt: item.updatedAt ?? item.createdAt }));

/** Stops at the first bad item. A repeated id is bad, since one item would replace the other. */
function readItems<Item extends { id: string }>(
  kind: Mark['kind'],
  schema: z.ZodType<Item>,
  list: unknown[],
): Item[] | BadItem {
  const items = new Map<string, Item>();
  for (const entry of list) {
    const { data: item, error } = schema.safeParse(entry);
    if (!item || items.has(item.id)) {
      const field = String(error?.issues[0].path[0] ?? 'id');
      return { cause: 'badItem', kind, position: items.size + 1, field };
    }
    items.set(item.id, item);
  }
  return [...items.values()];
}

function readJson(json: unknown): AllMarks | FileFault {
  const header = HEADER.safeParse(json).data;
  if (header && header.version > NOTES_FILE.version) return { cause: 'newerVersion' };
  const lists = LISTS.safeParse(json).data;
  if (!header || !lists) return { cause: 'notOurs' };

  const notes = readItems('note', NOTE, lists.notes);
  if ('cause' in notes) return notes;
  const highlights = readItems('highlight', HIGHLIGHT, lists.highlights);
  return 'cause' in highlights ? highlights : { notes, highlights };
}

function whyNotJson(text: string): FileFault {
  const name = JSON.stringify(NOTES_FILE.format);
  const endsBeforeName = `{"format":${name}`.startsWith(text.slice(0, 100).replace(/\s/g, ''));
  if (!endsBeforeName && !text.includes(name)) return { cause: 'notOurs' };
  // Only the brace that closes the file starts a line or follows a list.
  const isClosed = /[\n\]]\}/.test(text.slice(-100));
  return { cause: isClosed ? 'badJson' : 'cutOff' };
}

function readText(text: string): AllMarks | FileFault {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return whyNotJson(text);
  }
  return readJson(json);
}

/** All of a file's notes and highlights, or why none of them can be used. */
export function readNotesFile(bytes: Uint8Array): AllMarks | FileFault {
  let text: string;
  try {
    // With `stream`, a file that ends part-way through a character is cut off, not bad UTF-8.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return { cause: 'notText' };
  }
  return readText(text);
}
