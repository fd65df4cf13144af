import { deleteHighlight, upsertHighlight } from '@/db/highlights';
import { deleteNote, upsertNote } from '@/db/notes';
import { noteProblem, storableText } from '@/domain/note-rules';
import { verseExists } from '@/domain/verse-numbering';
import type { HighlightColour, HighlightPlace, Note, NoteDraft, NoteTarget } from '@/types/notes';

import type { NotesContext } from './dependencies';
import type { Drafts } from './drafts';
import { searchableHighlights, searchableNote } from './searchable';

/** Each call resolves once its change is on disk. If it rejects, nothing has changed. */
export type Editing = {
  /** Highlights a verse, or recolours the highlight that it has. */
  setHighlight(place: HighlightPlace, colour: HighlightColour): Promise<void>;
  removeHighlight(place: HighlightPlace): Promise<void>;
  /** Creates or updates a note, clears its draft and resolves to its id. */
  saveNote(target: NoteTarget, draft: NoteDraft): Promise<string>;
  deleteNote(noteId: string): Promise<void>;
};

export function createEditing(
  { database, bible, newId, now }: NotesContext,
  drafts: Drafts,
): Editing {
  function stamp(id: string): Pick<Note, 'id' | 'createdAt' | 'updatedAt'> {
    const time = now().toISOString();
    return { id, createdAt: time, updatedAt: time };
  }

  // The change is stored by now. To report it as failed would invite a second copy of the note.
  function clearDraft(target: NoteTarget): Promise<void> {
    return drafts.discardDraft(target).catch(() => undefined);
  }

  return {
    async setHighlight(place, colour) {
      if (!verseExists(place)) throw new RangeError('There is no such verse to highlight');
      const highlight = { ...place, colour, ...stamp(newId()) };
      // The verse is loaded within the write's turn, so that a later tap cannot overtake this one.
      await database.write(async (db) => {
        const [searchable] = await searchableHighlights(bible, [highlight]);
        await upsertHighlight(db, searchable);
      });
    },
    removeHighlight: (place) => database.write((db) => deleteHighlight(db, place)),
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
