import { randomUUID } from 'node:crypto';

import { createBible } from '@/features/bible';
import { type ListedMark, type MarkQuery, createNotes } from '@/features/notes';
import type { NotesDependencies } from '@/features/notes/dependencies';
import type { NoteFiles, PickedFile } from '@/types/files';
import type { AllMarks, MarkCursor } from '@/types/notes';

import { openNodeContent, openNodeDatabase } from '../scripts/node-sqlite';
import { memoryPreferences } from './memory-preferences';

/** One phone's notes on real SQLite, with a clock that moves on a minute each time it is read. */
export function notePhone(overrides: Partial<NotesDependencies> = {}) {
  const db = openNodeDatabase();
  let file = db;
  const saved = new Map<string, string>();
  const shared: { name: string; json: string }[] = [];
  const clock = { time: new Date(2027, 0, 7, 9).getTime() };
  let picked: PickedFile | null = null;

  const files: NoteFiles = {
    share: async (name, json) => void shared.push({ name, json }),
    pick: async () => picked,
  };
  const dependencies: NotesDependencies = {
    openUserDatabase: async () =>
      Object.assign(file, { setAside: async () => void (file = openNodeDatabase()) }),
    preferences: memoryPreferences(saved),
    files,
    bible: createBible(openNodeContent),
    newId: randomUUID,
    now: () => new Date((clock.time += 60_000)),
    ...overrides,
  };
  const notes = createNotes(dependencies);

  function pick(content: string | Uint8Array): void {
    const bytes = Buffer.from(content);
    picked = { size: bytes.length, bytes: async () => bytes };
  }

  async function exported(): Promise<string> {
    await notes.exportMarks();
    return shared.pop()?.json ?? '';
  }

  return {
    notes,
    db,
    saved,
    shared,
    clock,
    exported,
    relaunch: () => createNotes(dependencies),
    pick,
    importFile(content: string | Uint8Array) {
      pick(content);
      return notes.importMarks();
    },
    /** Every page of the list. */
    async list(query: Partial<MarkQuery> = {}) {
      const items: ListedMark[] = [];
      let cursor: MarkCursor | undefined;
      do {
        const page = await notes.listMarks({ translationId: 'WEB', ...query }, cursor);
        items.push(...page.items);
        cursor = page.next;
      } while (cursor);
      return items;
    },
  };
}

export function notesFile({ notes = [], highlights = [] }: Partial<AllMarks>): string {
  return JSON.stringify({ format: 'lampleaf-notes', version: 1, notes, highlights });
}
