import { z } from 'zod';

import { toVerseKey } from '@/db/verse-key';
import type { NoteDraft, NoteTarget } from '@/types/notes';
import type { Preferences } from '@/types/preferences';

export type Drafts = {
  loadDraft(target: NoteTarget): Promise<NoteDraft | null>;
  /** Call on every change. Text that is too long to save is kept whole. */
  keepDraft(target: NoteTarget, draft: NoteDraft): Promise<void>;
  discardDraft(target: NoteTarget): Promise<void>;
};

function keyOf(target: NoteTarget): string {
  return `note-draft:${'noteId' in target ? target.noteId : toVerseKey(target)}`;
}

function readDraft(json: string): NoteDraft | null {
  const schema = z.object({
    book: z.int(),
    chapter: z.int(),
    verseStart: z.int(),
    verseEnd: z.int(),
    text: z.string(),
  });
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Drafts are in the preferences, so that they survive even when the database will not open. */
export function createDrafts(preferences: Preferences): Drafts {
  return {
    async loadDraft(target) {
      const json = await preferences.getItem(keyOf(target));
      return json === null ? null : readDraft(json);
    },
    keepDraft: (target, draft) => preferences.setItem(keyOf(target), JSON.stringify(draft)),
    discardDraft: (target) => preferences.removeItem(keyOf(target)),
  };
}
