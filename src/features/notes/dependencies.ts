import type { UserDatabase } from '@/db/user-database';
import type { Database } from '@/types/database';
import type { NoteFiles } from '@/types/files';
import type { Preferences } from '@/types/preferences';

import type { VerseSource } from './quotes';

export type NotesDependencies = {
  /** A bare connection. Pragmas, migrations and transactions are seen to here. */
  openUserDatabase: () => Promise<Database>;
  preferences: Preferences;
  files: NoteFiles;
  bible: VerseSource;
  /** Makes a UUID in lower case. */
  newId: () => string;
  now: () => Date;
};

/** What the parts of this feature share. */
export type NotesContext = Omit<NotesDependencies, 'openUserDatabase'> & { database: UserDatabase };
