import { type StoreApi, createStore } from 'zustand/vanilla';

import { createUserDatabase } from '@/db/user-database';
import { USER_MIGRATIONS } from '@/db/user-migrations';
import type { Passage } from '@/types/bible';
import type { Note } from '@/types/notes';

import { adoptDrafts } from './adopt-drafts';
import type { NotesDependencies } from './dependencies';
import { type Editing, createEditing } from './editing';
import { type ExportResult, exportMarks } from './export-marks';
import { type Finding, createFinding } from './finding';
import { type ImportResult, mergeMarks, pickMarks } from './import-marks';
import { type OpenNote, openNote } from './open-note';

export { NotesUnavailableError } from '@/db/user-database';
export type { ListedMark, MarkQuery } from './finding';
export type { ImportResult } from './import-marks';
export type { MarkFilter } from './matching';
export type { OpenNote } from './open-note';
export { wordsOf } from './quotes';

type Transfer = {
  /** Offers every note and highlight through the share sheet. */
  exportMarks(): Promise<ExportResult>;
  /** Merges a file from the picker. If it rejects or gives a `cause`, nothing has changed. */
  importMarks(): Promise<ImportResult>;
  /** Sets a damaged file aside, and starts an empty one. */
  startAfresh(): Promise<void>;
  /** Starts afresh from a file from the picker, but only once that is known to be good. */
  restoreMarks(): Promise<ImportResult>;
};

type NotesState = {
  /** Changes when what was loaded should be loaded again. */
  revision: number;
  /** Some call has met damage. Others may still work, if their pages of the file are whole. */
  isDamaged: boolean;
};

export type Notes = Finding &
  Editing &
  Transfer & {
    store: StoreApi<NotesState>;
    /** Starts a note on a passage, or opens one to edit. */
    openNote(opened: Passage | Note): OpenNote;
    /** Turns the unsaved drafts that version 1 left into notes. Never rejects. */
    adoptDrafts(): Promise<void>;
  };

export function createNotes({ openUserDatabase, ...dependencies }: NotesDependencies): Notes {
  const store = createStore<NotesState>(() => ({ revision: 0, isDamaged: false }));
  const database = createUserDatabase(openUserDatabase, USER_MIGRATIONS, (isDamaged) =>
    store.setState({ isDamaged }),
  );
  const refresh = (): void => store.setState(({ revision }) => ({ revision: revision + 1 }));
  const context = { ...dependencies, database, refresh };

  async function startAfresh(): Promise<void> {
    await database.setAside();
    refresh();
    await adoptDrafts(context);
  }

  return {
    store,
    ...createFinding(context),
    ...createEditing(context),
    openNote: (opened) => openNote(context, opened),
    adoptDrafts: () => adoptDrafts(context),
    exportMarks: () => exportMarks(context),
    async importMarks() {
      const picked = await pickMarks(context.files);
      return 'cause' in picked ? picked : mergeMarks(context, picked);
    },
    startAfresh,
    async restoreMarks() {
      const picked = await pickMarks(context.files);
      if ('cause' in picked) return picked;
      await startAfresh();
      return mergeMarks(context, picked);
    },
  };
}
