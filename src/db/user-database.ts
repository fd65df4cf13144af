import { logError } from '@/log';
import type { Database, UserConnection } from '@/types/database';

type UnavailableReason = 'damaged' | 'diskFull' | 'newerVersion' | 'cannotOpen';

/** The notes cannot be read or written. Their file is left as it is, and the next call tries again. */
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
  /** If the file has been found damaged, keeps it under another name and starts an empty one. */
  setAside(): Promise<void>;
};

// expo-sqlite's errors have no field for the result code, only SQLite's own message.
function reasonFor(error: unknown): UnavailableReason | undefined {
  if (error instanceof NotesUnavailableError) return error.reason;
  const message = String(error);
  if (/not a database|image is malformed|malformed database|unsupported file format/.test(message))
    return 'damaged';
  return message.includes('disk is full') ? 'diskFull' : undefined;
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
  open: () => Promise<UserConnection>,
  migrations: string[],
  onDamageChange?: (isDamaged: boolean) => void,
): UserDatabase {
  let connection: UserConnection | undefined;
  let isReady = false;
  let isDamaged = false;

  function setDamaged(value: boolean): void {
    if (value === isDamaged) return;
    isDamaged = value;
    onDamageChange?.(value);
  }

  async function run<Result>(work: Work<Result>): Promise<Result> {
    try {
      connection ??= await open();
      if (!isReady) {
        await migrate(connection, migrations);
        // Changing the journal mode writes to the file, so it waits until the file is known to be good.
        await connection.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
        isReady = true;
      }
      return await work(connection);
    } catch (error) {
      const reason = reasonFor(error) ?? (isReady ? undefined : 'cannotOpen');
      if (reason === 'damaged') setDamaged(true);
      if (!reasonFor(error)) logError(error);
      throw reason ? new NotesUnavailableError(reason, error) : error;
    }
  }

  async function setAside(): Promise<void> {
    if (!isDamaged) return;
    const damaged = connection ?? (await open());
    // Even a failed attempt may close the connection.
    connection = undefined;
    isReady = false;
    await damaged.setAside();
    setDamaged(false);
  }

  // Any statement on the connection would join an open transaction, so reads take turns too.
  let lastTurn: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(task, task);
    lastTurn = turn;
    return turn;
  }

  return {
    read: (work) => inTurn(() => run(work)),
    write: (work) => inTurn(() => run((db) => inTransaction(db, work))),
    setAside: () => inTurn(setAside),
  };
}
