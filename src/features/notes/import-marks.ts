import { NOTES_FILE } from '@/constants/notes';
import { mergeHighlights } from '@/db/highlights';
import { type MergeCounts, countMerge } from '@/db/mark-tables';
import { mergeNotes } from '@/db/notes';
import { searchableNote } from '@/domain/mark-search';
import { type FileFault, readNotesFile } from '@/domain/notes-import';
import type { Database } from '@/types/database';
import type { NoteFiles } from '@/types/files';
import type { AllMarks } from '@/types/notes';

import type { NotesContext } from './dependencies';

type ImportCounts = { notes: MergeCounts; highlights: MergeCounts };
type ImportFailure = FileFault | { cause: 'cancelled' | 'tooLarge' | 'unreadable' | 'notWritten' };
export type ImportResult = ImportCounts | ImportFailure;

/** Few trips to native code, yet each short enough for the screen to draw between them. */
const BATCH_SIZE = 500;

function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

async function pickMarks(files: NoteFiles): Promise<AllMarks | ImportFailure> {
  const file = await files.pick();
  if (!file) return { cause: 'cancelled' };
  try {
    if (file.size && file.size > NOTES_FILE.maxBytes) return { cause: 'tooLarge' };
    const bytes = await file.bytes();
    return bytes.length > NOTES_FILE.maxBytes ? { cause: 'tooLarge' } : readNotesFile(bytes);
  } finally {
    file.release?.();
  }
}

async function mergeMarks(db: Database, marks: AllMarks): Promise<ImportCounts> {
  const notes = await countMerge(db, 'notes', async () => {
    for (const batch of inBatches(marks.notes)) await mergeNotes(db, batch.map(searchableNote));
  });
  const highlights = await countMerge(db, 'highlights', async () => {
    for (const batch of inBatches(marks.highlights)) {
      await mergeHighlights(db, batch);
    }
  });
  return { notes, highlights };
}

export async function importMarks({ database, files }: NotesContext): Promise<ImportResult> {
  const picked = await pickMarks(files).catch((): ImportFailure => ({ cause: 'unreadable' }));
  if ('cause' in picked) return picked;
  try {
    return await database.write((db) => mergeMarks(db, picked));
  } catch {
    return { cause: 'notWritten' };
  }
}
