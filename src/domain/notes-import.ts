import { z } from 'zod';

import { BOOKS } from '@/constants/books';
import { HIGHLIGHT_COLOURS, NOTES_FILE } from '@/constants/notes';
import { TRANSLATION_IDS } from '@/constants/translations';
import type { ChapterRef } from '@/types/bible';
import type { AllMarks, Mark } from '@/types/notes';

import { BATCH_SIZE, breathe } from './batches';
import { noteProblem, storableText } from './note-rules';
import { lastVerseOf, verseExists } from './verse-numbering';

/** `position` counts from 1 within the file's notes or highlights. `field` is the key at fault. */
type BadItem = { cause: 'badItem'; kind: Mark['kind']; position: number; field: string };
export type FileFault = { cause: 'notText' | 'damaged' | 'notOurs' | 'newerVersion' } | BadItem;

const HEADER = z.object({ format: z.literal(NOTES_FILE.format), version: z.int().catch(0) });
const BODY = z.object({
  version: z.int().min(1),
  notes: z.array(z.unknown()),
  highlights: z.array(z.unknown()),
});

const TIME = z
  .string()
  // Other tools write a space for the T, and an offset without its colon.
  .overwrite((time) => time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((time) => new Date(time).toISOString())
  // An offset can carry a time out of the years 0000 to 9999, where it neither sorts nor reads back.
  .refine((time) => /^\d/.test(time));

/** A phone decodes UTF-8 in JavaScript, so a large file is decoded piece by piece. */
const BYTES_AT_ONCE = 256_000;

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
    // A blank note costs nothing to leave out, so it does not keep the rest of its file out.
    if (!problem || problem === 'empty') return;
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
async function readItems<Item extends { id: string }>(
  kind: Mark['kind'],
  schema: z.ZodType<Item>,
  list: unknown[],
): Promise<Item[] | BadItem> {
  const items = new Map<string, Item>();
  for (const entry of list) {
    const { data: item, error } = schema.safeParse(entry);
    if (!item || items.has(item.id)) {
      const field = String(error?.issues[0].path[0] ?? 'id');
      return { cause: 'badItem', kind, position: items.size + 1, field };
    }
    items.set(item.id, item);
    if (items.size % BATCH_SIZE === 0) await breathe();
  }
  return [...items.values()];
}

async function readJson(json: unknown): Promise<AllMarks | FileFault> {
  const header = HEADER.safeParse(json).data;
  if (!header) return { cause: 'notOurs' };
  if (header.version > NOTES_FILE.version) return { cause: 'newerVersion' };
  const lists = BODY.safeParse(json).data;
  if (!lists) return { cause: 'damaged' };

  const notes = await readItems('note', NOTE, lists.notes);
  if ('cause' in notes) return notes;
  const highlights = await readItems('highlight', HIGHLIGHT, lists.highlights);
  return 'cause' in highlights ? highlights : { notes, highlights };
}

async function decode(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += BYTES_AT_ONCE) {
    pieces.push(decoder.decode(bytes.subarray(start, start + BYTES_AT_ONCE), { stream: true }));
    await breathe();
  }
  return pieces.join('');
}

/** All of a file's notes and highlights, or why none of them can be used. */
export async function readNotesFile(bytes: Uint8Array): Promise<AllMarks | FileFault> {
  let text: string;
  let json: unknown;
  try {
    text = await decode(bytes);
  } catch {
    return { cause: 'notText' };
  }
  try {
    json = JSON.parse(text);
  } catch {
    return { cause: 'damaged' };
  }
  return readJson(json);
}
