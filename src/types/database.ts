export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. The same SQL runs on the phone, in the preview and in tests. */
export type Database = {
  /** Runs one statement and returns its rows, if it has any. */
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs one or more statements that take no parameters. */
  exec(sql: string): Promise<void>;
};

/** The connection to the file of notes and highlights. */
export type UserConnection = Database & {
  /** Closes the file and keeps it under another name, so that the next one opened is empty. */
  setAside(): Promise<void>;
};

/** The bundled, read-only files. Each is opened when a feature first needs it. */
export const CONTENT_NAMES = ['bible', 'search', 'study', 'related', 'words', 'scan'] as const;
export type ContentName = (typeof CONTENT_NAMES)[number];

export type OpenContent = (name: ContentName) => Promise<Database>;
