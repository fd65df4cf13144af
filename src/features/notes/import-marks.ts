import { NOTES_FILE } from '@/constants/notes';
import { type HighlightMergeCounts, mergeHighlights } from '@/db/highlights';
import { putNotes, selectAllNotes } from '@/db/notes';
import { inBatches } from '@/domain/batches';
import { searchableNote } from '@/domain/mark-search';
import { type NoteMergeCounts, mergeNotes } from '@/domain/note-merge';
import { isBlank } from '@/domain/note-rules';
import { type FileFault, readNotesFile } from '@/domain/notes-import';
import { logError } from '@/log';
import type { NoteFiles } from '@/types/files';
import type { AllMarks } from '@/types/notes';

import type { NotesContext } from './dependencies';

/** `blank` counts the notes that were left out for having nothing in them. */
type ImportCounts = { notes: NoteMergeCounts; highlights: HighlightMergeCounts; blank: number };
type ImportFailure = FileFault | { cause: 'cancelled' | 'tooLarge' | 'unreadable' };
export type ImportResult = ImportCounts | ImportFailure;

/** Everything in the file that the user picks, or why it cannot be used. */
export async function pickMarks(files: NoteFiles): Promise<AllMarks | ImportFailure> {
  let file;
  try {
    file = await files.pick();
    if (!file) return { cause: 'cancelled' };
    if (file.size && file.size > NOTES_FILE.maxBytes) return { cause: 'tooLarge' };
    const bytes = await file.bytes();
    return bytes.length > NOTES_FILE.maxBytes ? { cause: 'tooLarge' } : await readNotesFile(bytes);
  } catch (error) {
    logError(error);
    return { cause: 'unreadable' };
  } finally {
    file?.release?.();
  }
}

export async function mergeMarks(
  { database, refresh }: NotesContext,
  marks: AllMarks,
): Promise<ImportCounts> {
  const notes = marks.notes.filter(({ text }) => !isBlank(text));
  const counts = await database.write(async (db) => {
    const merged = mergeNotes(await selectAllNotes(db), notes);
    for (const batch of inBatches(merged.toStore)) await putNotes(db, batch.map(searchableNote));
    return {
      notes: merged.counts,
      highlights: await mergeHighlights(db, inBatches(marks.highlights)),
    };
  });
  refresh();
  return { ...counts, blank: marks.notes.length - notes.length };
}
