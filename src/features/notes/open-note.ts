import { type StoreApi, createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { deleteNote, putNotes, selectNote, upsertNote } from '@/db/notes';
import { searchableNote } from '@/domain/mark-search';
import { noteProblem, storableText } from '@/domain/note-rules';
import type { Passage } from '@/types/bible';
import type { Database } from '@/types/database';
import type { Note, NoteContent } from '@/types/notes';

import type { NotesContext } from './dependencies';

type OpenNoteState = {
  content: NoteContent;
  /** The content differs from what the note was opened with. */
  isChanged: boolean;
  /** How many changes are still on their way to the disk. */
  pending: number;
  /** Why the last write failed, until one succeeds. */
  error: unknown;
};

/** A note in the editor, which stores each change as it is made. */
export type OpenNote = {
  store: StoreApi<OpenNoteState>;
  /**
   * Resolves once the change is stored or `error` is set. While the text is blank, the disk has the
   * note as it was opened. While it is too long, the disk has the last text that fitted.
   */
  change(changes: Partial<NoteContent>): Promise<void>;
  /** Goes back to what the note was opened with, and to its date. */
  discardChanges(): Promise<void>;
  remove(): Promise<void>;
  /** Only now are the other screens refreshed, so that they do not redraw at each key. */
  close(): void;
};

function contentOf(opened: Passage | Note): NoteContent {
  const { book, chapter, verseStart, verseEnd } = opened;
  return { book, chapter, verseStart, verseEnd, text: 'id' in opened ? opened.text : '' };
}

export function openNote(
  { database, newId, now, refresh }: NotesContext,
  opened: Passage | Note,
): OpenNote {
  const initial = contentOf(opened);
  const store = createStore<OpenNoteState>(() => ({
    content: initial,
    isChanged: false,
    pending: 0,
    error: null,
  }));
  let original = 'id' in opened ? opened : undefined;
  let id = original?.id ?? newId();
  /** What the disk has, and what it should have. */
  let stored = initial;
  let wanted = initial;
  let writes = Promise.resolve();

  async function write(db: Database, content: NoteContent): Promise<void> {
    const found = await selectNote(db, id);
    if (found && found.text !== stored.text) {
      // An import has changed the note since it was opened. That text stays, and this goes beside it.
      id = newId();
      original = undefined;
    }
    if (!shallow(content, initial)) {
      const time = now().toISOString();
      await upsertNote(db, searchableNote({ ...content, id, createdAt: time, updatedAt: time }));
    } else if (original) await putNotes(db, [searchableNote(original)]);
    else await deleteNote(db, id);
  }

  // Keys pressed during one write all go into the next.
  async function catchUp(): Promise<void> {
    const content = wanted;
    let error: unknown = null;
    try {
      if (!shallow(content, stored)) await database.write((db) => write(db, content));
      stored = content;
    } catch (thrown) {
      error = thrown;
    }
    store.setState(({ pending }) => ({ pending: pending - 1, error }));
  }

  function change(changes: Partial<NoteContent>): Promise<void> {
    const content = { ...store.getState().content, ...changes };
    const problem = noteProblem(content);
    if (problem === 'empty') wanted = initial;
    if (!problem) wanted = { ...content, text: storableText(content.text) };
    store.setState(({ pending }) => ({
      content,
      isChanged: !shallow(content, initial),
      pending: pending + 1,
    }));
    writes = writes.then(catchUp);
    return writes;
  }

  return {
    store,
    change,
    discardChanges: () => change(initial),
    async remove() {
      await writes;
      await database.write((db) => deleteNote(db, id));
    },
    close: () => void writes.then(refresh),
  };
}
