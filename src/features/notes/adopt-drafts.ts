import { z } from 'zod';

import { putNotes, selectChapterNotes } from '@/db/notes';
import { searchableNote } from '@/domain/mark-search';
import { isBlank, splitToFit, storableText } from '@/domain/note-rules';
import { logError } from '@/log';

import type { NotesContext } from './dependencies';

/** Version 1 kept unsaved text in the preferences, under this and a verse's key or a note's id. */
const KEY_PREFIX = 'note-draft:';

async function adoptDraft(
  { preferences, database, newId, now }: NotesContext,
  key: string,
): Promise<void> {
  const { text, ...passage } = z
    .object({
      book: z.int(),
      chapter: z.int(),
      verseStart: z.int(),
      verseEnd: z.int(),
      text: z.string(),
    })
    .parse(JSON.parse((await preferences.getItem(key)) ?? ''));
  const time = now().getTime();
  const parts = splitToFit(storableText(text)).map((part, index) => {
    // The list is newest first, so this has the parts read downwards.
    const createdAt = new Date(time - index).toISOString();
    return { ...passage, text: part, id: newId(), createdAt, updatedAt: createdAt };
  });

  await database.write(async (db) => {
    // The text is here already if only a note's range was changed, or an earlier try was cut short.
    const stored = (await selectChapterNotes(db, passage.book, [passage.chapter]))
      .filter(({ id, verseStart }) => key === KEY_PREFIX + id || verseStart === passage.verseStart)
      .map((note) => note.text);
    const missing = parts.filter((part) => !isBlank(part.text) && !stored.includes(part.text));
    await putNotes(db, missing.map(searchableNote));
  });
  await preferences.removeItem(key);
}

/** A draft becomes a new note, beside any that it was an edit of. One that fails stays for next time. */
export async function adoptDrafts(context: NotesContext): Promise<void> {
  try {
    const keys = (await context.preferences.getAllKeys()).filter((key) =>
      key.startsWith(KEY_PREFIX),
    );
    for (const key of keys) await adoptDraft(context, key).then(context.refresh, logError);
  } catch (error) {
    logError(error);
  }
}
