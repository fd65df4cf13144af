import type { Database } from '@/types/database';

import { openOnce } from './open-once';

type UnavailableReason = 'damaged' | 'newerVersion' | 'cannotOpen';

/** The notes cannot be reached. Their file is left as it is, and the next call tries again. */
export class NotesUnavailableError extends Error {
  readonly reason: UnavailableReason;

  constructor(reason: UnavailableReason, cause?: unknown) {
    super(`The notes database is unavailable: ${reason}`, { cause });
    this.name = 'NotesUnavailableError';
    this.reason = reason;
  }
}

type Work<Result> = (db: Database) => Promise<Result>;

export type UserDatabase = {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Runs in one transaction. */
  write<Result>(work: Work<Result>): Promise<Result>;
};

// expo-sqlite's errors have no field for the result code, only SQLite's own message.
function isDamage(error: unknown): boolean {
  return /not a database|disk image is malformed|malformed database schema/.test(String(error));
}

async function inTransaction<Result>(db: Database, work: Work<Result>): Promise<Result> {
  try {
    await db.exec('BEGIN IMMEDIATE');
    const result = await work(db);
    await db.exec('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and refuses to again.
    await db.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(db: Database, migrations: string[]): Promise<void> {
  const [{ user_version: version }] = await db.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > migrations.length) throw new NotesUnavailableError('newerVersion');
  if (version === migrations.length) return;
  await inTransaction(db, async () => {
    for (const migration of migrations.slice(version)) await db.exec(migration);
    await db.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}

export function createUserDatabase(
  open: () => Promise<Database>,
  migrations: string[],
): UserDatabase {
  const connect = openOnce(open);

  const prepare = openOnce(async () => {
    try {
      const db = await connect();
      await migrate(db, migrations);
      // Changing the journal mode writes to the file, so it waits until the file is known to be good.
      await db.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
      return db;
    } catch (error) {
      if (error instanceof NotesUnavailableError || isDamage(error)) throw error;
      throw new NotesUnavailableError('cannotOpen', error);
    }
  });

  async function run<Result>(work: Work<Result>): Promise<Result> {
    try {
      return await work(await prepare());
    } catch (error) {
      throw isDamage(error) ? new NotesUnavailableError('damaged', error) : error;
    }
  }

  // Any statement on the connection would join an open transaction, so reads take turns too.
  let lastTurn: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: Work<Result>): Promise<Result> {
    const turn = lastTurn.then(() => run(work));
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  return { read: inTurn, write: (work) => inTurn((db) => inTransaction(db, work)) };
}
