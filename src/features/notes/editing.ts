import { deleteHighlights, upsertHighlights } from '@/db/highlights';
import { deleteNote } from '@/db/notes';
import { verseExists, versesIn } from '@/domain/verse-numbering';
import type { HighlightColour, TranslatedPassage } from '@/types/notes';

import type { NotesContext } from './dependencies';

/** Each call resolves once its change is on disk. If it rejects, nothing has changed. */
export type Editing = {
  /** Gives every verse of a passage the colour, and makes them one card. */
  setHighlight(passage: TranslatedPassage, colour: HighlightColour): Promise<void>;
  removeHighlight(passage: TranslatedPassage): Promise<void>;
  deleteNote(noteId: string): Promise<void>;
};

export function createEditing({ database, newId, now, refresh }: NotesContext): Editing {
  return {
    async setHighlight(passage, colour) {
      const { translationId } = passage;
      const refs = versesIn(translationId, passage);
      if (!refs.every(verseExists)) throw new RangeError('There is no such verse to highlight');
      const time = now().toISOString();
      const shared = { translationId, colour, createdAt: time, updatedAt: time };
      const highlights = refs.map((ref) => ({ ...ref, ...shared, id: newId() }));
      await database.write((db) => upsertHighlights(db, passage, highlights));
      refresh();
    },
    removeHighlight: (passage) =>
      database.write((db) => deleteHighlights(db, passage)).then(refresh),
    deleteNote: (noteId) => database.write((db) => deleteNote(db, noteId)).then(refresh),
  };
}
