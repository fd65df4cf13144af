import type { Note } from '@/types/notes';

/** `keptBoth` counts the notes whose two versions now stand side by side. */
export type NoteMergeCounts = { added: number; updated: number; keptBoth: number };

/** Equal times are settled by the text, so that two phones make the same choice. */
function isNewer(one: Note, other: Note): boolean {
  return one.updatedAt === other.updatedAt
    ? one.text > other.text
    : one.updatedAt > other.updatedAt;
}

/** What all versions of a note have in common. Their ids differ only in the last group. */
function originOf({ id, createdAt, book }: Note): string {
  return `${id.slice(0, -12)} ${createdAt} ${book}`;
}

/** Every phone gives a version the same id, so that the next swap does not copy it again. */
function versionId({ id, updatedAt }: Note, isTaken: (id: string) => boolean): string {
  const [head, tail] = [id.slice(0, -12), id.slice(-12)];
  for (let sum = parseInt(tail, 16) + Math.abs(Date.parse(updatedAt)); ; sum += 1) {
    const candidate = head + sum.toString(16).padStart(12, '0').slice(-12);
    if (!isTaken(candidate)) return candidate;
  }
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
  const byId = new Map<string, Note>();
  const idsByOrigin: Record<string, string[]> = {};

  function put(note: Note): Note {
    byId.set(note.id, note);
    (idsByOrigin[originOf(note)] ??= []).push(note.id);
    return note;
  }
  onPhone.forEach(put);

  function isContained(version: Note): boolean {
    const contains = (id: string): boolean => byId.get(id)!.text.includes(version.text);
    return contains(version.id) || (idsByOrigin[originOf(version)] ?? []).some(contains);
  }

  const toStore: Note[] = [];
  const superseded: { version: Note; wasMine: boolean }[] = [];
  for (const note of inFile) {
    const mine = byId.get(note.id);
    const theirs = { ...note, createdAt: (mine ?? note).createdAt };
    const wins = !mine || isNewer(theirs, mine);
    if (wins) toStore.push(put(theirs));
    if (mine) superseded.push({ version: wins ? mine : theirs, wasMine: wins });
    else counts.added += 1;
  }

  // This comes last, since any note in the file may be the one that contains a version.
  for (const { version, wasMine } of superseded) {
    if (!isContained(version)) {
      toStore.push(put({ ...version, id: versionId(version, (id) => byId.has(id)) }));
      counts.keptBoth += 1;
    } else if (wasMine) counts.updated += 1;
  }
  return { toStore, counts };
}
