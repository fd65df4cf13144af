import { formatISO } from 'date-fns/formatISO';

import { NOTES_FILE } from '@/constants/notes';
import { selectAllHighlights } from '@/db/highlights';
import { selectAllNotes } from '@/db/notes';
import { writeNotesFiles } from '@/domain/notes-export';

import type { NotesContext } from './dependencies';

export type ExportResult = 'offered' | 'nothingToExport';

export async function exportMarks({ database, files, now }: NotesContext): Promise<ExportResult> {
  const marks = await database.read(async (db) => ({
    notes: await selectAllNotes(db),
    highlights: await selectAllHighlights(db),
  }));
  if (marks.notes.length + marks.highlights.length === 0) return 'nothingToExport';

  const time = now();
  const name = `${NOTES_FILE.format}-${formatISO(time, { representation: 'date' })}`;
  const parts = writeNotesFiles(marks, time);
  for (const [index, json] of parts.entries()) {
    const part = parts.length > 1 ? `-${index + 1}-of-${parts.length}` : '';
    await files.share(`${name}${part}.json`, json);
  }
  return 'offered';
}
