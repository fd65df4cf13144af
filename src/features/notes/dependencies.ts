import type { UserDatabase } from '@/db/user-database';
import type { Services } from '@/types/services';

import type { VerseSource } from './quotes';

export type NotesDependencies = Pick<
  Services,
  'openUserDatabase' | 'preferences' | 'files' | 'newId'
> & {
  bible: VerseSource;
  now: () => Date;
};

/** What the parts of this feature share. */
export type NotesContext = Omit<NotesDependencies, 'openUserDatabase'> & {
  database: UserDatabase;
  /** Has the screens load their marks again. */
  refresh: () => void;
};
