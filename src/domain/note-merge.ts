import type { Note } from '@/types/notes';

/** `keptBoth` counts the notes whose two versions now stand side by side. */
export type NoteMergeCounts = { added: number; updated: number; keptBoth: number };

/** Equal times are settled by the text, so that two phones make the same choice. */
function isNewer(one: Note, other: Note): boolean {
  return one.updatedAt === other.updatedAt
    ? one.text > other.text
    : one.updatedAt > other.updatedAt;
}

function withoutFirstGroup(id: string): string {
  return id.slice(id.indexOf('-'));
}

/** What all versions of a note have in common. */
function originOf({ id, createdAt }: Note): string {
  return createdAt + withoutFirstGroup(id);
}

/**
 * The id of a version that is kept: the time that it was written, then the rest of its note's id.
 * Every phone comes to the same one, so the next swap does not copy the version again.
 */
function versionId({ id, updatedAt }: Note, taken: Map<string, Note>): string {
  const idAt = (time: number): string =>
    time.toString(16).padStart(8, '0').slice(-8) + withoutFirstGroup(id);
  let time = Math.max(Date.parse(updatedAt), 0);
  while (taken.has(idAt(time))) time += 1;
  return idAt(time);
}

/**
 * Merges a file's notes into a phone's. Of two versions with one id, the newer keeps it. The older
 * becomes a note of its own, unless some version on the phone contains its text.
 */
export function mergeNotes(
  onPhone: Note[],
  inFile: Note[],
): { toStore: Note[]; counts: NoteMergeCounts } {
  const counts = { added: 0, updated: 0, keptBoth: 0 };
  const toStore: Note[] = [];
  const byId = new Map(onPhone.map((note) => [note.id, note]));

  function store(note: Note): void {
    byId.set(note.id, note);
    toStore.push(note);
  }

  const older: { version: Note; wasMine: boolean }[] = [];
  for (const note of inFile) {
    const mine = byId.get(note.id);
    const theirs = { ...note, createdAt: (mine ?? note).createdAt };
    if (!mine) {
      store(theirs);
      counts.added += 1;
    } else if (isNewer(theirs, mine)) {
      store(theirs);
      older.push({ version: mine, wasMine: true });
    } else if (theirs.text !== mine.text) older.push({ version: theirs, wasMine: false });
  }

  // This comes last, since any note in the file may be the one that contains an older version.
  const textsByOrigin: Record<string, string[]> = {};
  for (const note of byId.values()) (textsByOrigin[originOf(note)] ??= []).push(note.text);
  for (const { version, wasMine } of older) {
    const texts = textsByOrigin[originOf(version)];
    if (!texts.some((text) => text.includes(version.text))) {
      store({ ...version, id: versionId(version, byId) });
      texts.push(version.text);
      counts.keptBoth += 1;
    } else if (wasMine) counts.updated += 1;
  }
  return { toStore, counts };
}
