import { deleteHighlights, upsertHighlights } from '@/db/highlights';
import { deleteNote, upsertNote } from '@/db/notes';
import { searchableNote } from '@/domain/mark-search';
import { noteProblem, storableText } from '@/domain/note-rules';
import { versesOf } from '@/domain/passages';
import { verseExists } from '@/domain/verse-numbering';
import type {
  HighlightColour,
  Note,
  NoteDraft,
  NoteTarget,
  TranslatedPassage,
} from '@/types/notes';

import type { NotesContext } from './dependencies';
import type { Drafts } from './drafts';

/** Each call resolves once its change is on disk. If it rejects, nothing has changed. */
export type Editing = {
  /** Gives every verse of a passage the colour, and makes them one card. */
  setHighlight(passage: TranslatedPassage, colour: HighlightColour): Promise<void>;
  removeHighlight(passage: TranslatedPassage): Promise<void>;
  /** Creates or updates a note, clears its draft and resolves to its id. */
  saveNote(target: NoteTarget, draft: NoteDraft): Promise<string>;
  deleteNote(noteId: string): Promise<void>;
};

export function createEditing({ database, newId, now }: NotesContext, drafts: Drafts): Editing {
  function stamp(id: string): Pick<Note, 'id' | 'createdAt' | 'updatedAt'> {
    const time = now().toISOString();
    return { id, createdAt: time, updatedAt: time };
  }

  // The change is stored by now. To report it as failed would invite a second copy of the note.
  function clearDraft(target: NoteTarget): Promise<void> {
    return drafts.discardDraft(target).catch(() => undefined);
  }

  return {
    async setHighlight(passage, colour) {
      const refs = versesOf(passage);
      if (!refs.every(verseExists)) throw new RangeError('There is no such verse to highlight');
      const time = now().toISOString();
      const shared = {
        translationId: passage.translationId,
        colour,
        createdAt: time,
        updatedAt: time,
      };
      const highlights = refs.map((ref) => ({ ...ref, ...shared, id: newId() }));
      await database.write((db) => upsertHighlights(db, passage, highlights));
    },
    removeHighlight: (passage) => database.write((db) => deleteHighlights(db, passage)),
    async saveNote(target, draft) {
      const id = 'noteId' in target ? target.noteId : newId();
      const note = { ...draft, text: storableText(draft.text), ...stamp(id) };
      const problem = noteProblem(note);
      if (problem) throw new RangeError(`The note cannot be saved: ${problem}`);
      await database.write((db) => upsertNote(db, searchableNote(note)));
      await clearDraft(target);
      return id;
    },
    async deleteNote(noteId) {
      await database.write((db) => deleteNote(db, noteId));
      await clearDraft({ noteId });
    },
  };
}
