import { type StoreApi, createStore } from 'zustand/vanilla';

import { type UserDatabase, createUserDatabase } from '@/db/user-database';
import { USER_MIGRATIONS } from '@/db/user-migrations';

import type { NotesDependencies } from './dependencies';
import { type Drafts, createDrafts } from './drafts';
import { type Editing, createEditing } from './editing';
import { type ExportResult, exportMarks } from './export-marks';
import { type Finding, createFinding } from './finding';
import { type ImportResult, importMarks } from './import-marks';

export { NotesUnavailableError } from '@/db/user-database';
export type { ListedMark, MarkQuery } from './finding';
export type { ImportResult } from './import-marks';

type Transfer = {
  /** Offers every note and highlight through the share sheet. */
  exportMarks(): Promise<ExportResult>;
  /** Merges a file from the picker. Never rejects: a result with a `cause` changed nothing. */
  importMarks(): Promise<ImportResult>;
};

/** `revision` changes after every write, so that what was loaded can be loaded again. */
type NotesState = { revision: number };

export type Notes = Finding & Editing & Drafts & Transfer & { store: StoreApi<NotesState> };

export function createNotes({ openUserDatabase, ...dependencies }: NotesDependencies): Notes {
  const store = createStore<NotesState>(() => ({ revision: 0 }));
  const { read, write } = createUserDatabase(openUserDatabase, USER_MIGRATIONS);
  const database: UserDatabase = {
    read,
    async write(work) {
      const result = await write(work);
      store.setState(({ revision }) => ({ revision: revision + 1 }));
      return result;
    },
  };
  const context = { ...dependencies, database };
  const drafts = createDrafts(dependencies.preferences);

  return {
    store,
    ...drafts,
    ...createFinding(context),
    ...createEditing(context, drafts),
    exportMarks: () => exportMarks(context),
    importMarks: () => importMarks(context),
  };
}
