import { openNodeDatabase } from '../../../scripts/node-sqlite';
import { withDatabaseFile } from '../../../test/database-file';
import { NotesUnavailableError, createUserDatabase } from '../user-database';

jest.mock('@/log');

const FIRST = `CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('kept')`;
const SECOND = 'ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 1';

const selectItems = (db) => db.query('SELECT * FROM items');

function launch(db, migrations) {
  return createUserDatabase(async () => db, migrations).read(selectItems);
}

function fileAfter(migrations) {
  return withDatabaseFile(new Uint8Array(), (db) => launch(db, migrations));
}

test('the database is opened once, when it is first used', async () => {
  const open = jest.fn(async () => openNodeDatabase());
  const database = createUserDatabase(open, [FIRST]);
  expect(open).not.toHaveBeenCalled();
  await Promise.all([database.read(selectItems), database.write(selectItems)]);
  expect(open).toHaveBeenCalledTimes(1);
});

test('a file keeps a write-ahead log that is synced at every commit', async () => {
  await withDatabaseFile(new Uint8Array(), async (db) => {
    await launch(db, [FIRST]);
    const modes = await db.query('SELECT * FROM pragma_journal_mode, pragma_synchronous');
    expect(modes).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
  });
});

test('an update runs only the migrations that are new', async () => {
  const db = openNodeDatabase();
  await launch(db, [FIRST]);
  expect(await launch(db, [FIRST, SECOND])).toEqual([{ name: 'kept', size: 1 }]);
});

test('a migration that fails undoes those that ran with it', async () => {
  const db = openNodeDatabase();
  await launch(db, [FIRST]);
  await expect(launch(db, [FIRST, SECOND, 'DROP TABLE missing'])).rejects.toMatchObject({
    reason: 'cannotOpen',
  });
  expect(await launch(db, [FIRST])).toEqual([{ name: 'kept' }]);
});

test.each([
  ['from a newer version', 'newerVersion', () => fileAfter([FIRST, SECOND])],
  ['with a ruined header', 'damaged', async () => (await fileAfter([FIRST])).fill(7, 0, 100)],
  ['with a ruined page', 'damaged', async () => (await fileAfter([FIRST])).fill(7, 4_096)],
  ['that was cut short', 'damaged', async () => (await fileAfter([FIRST])).subarray(0, 4_000)],
])('a file %s is reported as %s and left untouched', async (_, reason, makeFile) => {
  const before = await makeFile();
  const after = await withDatabaseFile(before, async (db) => {
    const error = await launch(db, [FIRST]).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(NotesUnavailableError);
    expect(error.reason).toBe(reason);
  });
  expect(after.equals(before)).toBe(true);
});

test('after a failure to open, the next call tries again', async () => {
  const open = jest.fn(async () => openNodeDatabase()).mockRejectedValueOnce(new Error('locked'));
  const database = createUserDatabase(open, [FIRST]);
  await expect(database.read(selectItems)).rejects.toMatchObject({ reason: 'cannotOpen' });
  expect(await database.read(selectItems)).toEqual([{ name: 'kept' }]);
});
