import { randomUUID } from 'node:crypto';

import { passageOf } from '@/domain/passages';

export const ROMANS_8_28 = { book: 45, chapter: 8, verse: 28 };
export const JOHN_3_16 = { book: 43, chapter: 3, verse: 16 };
export const ACTS_8_37 = { book: 44, chapter: 8, verse: 37 };

const MAY_DAY = { createdAt: '2026-05-01T08:00:00.000Z', updatedAt: '2026-05-01T08:00:00.000Z' };

export function contentOn(ref, text, verseEnd = ref.verse) {
  return { ...passageOf(ref), verseEnd, text };
}

/** Opens the editor on a passage or a note, makes the change and leaves. */
export async function edit(notes, opened, changes) {
  const note = notes.openNote(opened);
  await note.change(changes);
  note.close();
}

export async function addNote(notes, ref, text, verseEnd) {
  await edit(notes, passageOf(ref), contentOn(ref, text, verseEnd));
  const marks = await notes.loadChapterMarks('WEB', ref);
  return marks.notes.findLast((note) => note.text === text);
}

export function addHighlight(notes, ref, colour, translationId = 'WEB') {
  return notes.setHighlight({ ...passageOf(ref), translationId }, colour);
}

export function noteItem(changes) {
  return { id: randomUUID(), ...contentOn(ROMANS_8_28, 'Memorise'), ...MAY_DAY, ...changes };
}

export function highlightItem(changes) {
  const place = { translationId: 'WEB', ...JOHN_3_16 };
  return { id: randomUUID(), ...place, colour: 'yellow', ...MAY_DAY, ...changes };
}

/** A note's text or a highlight's colour. */
export function gist(marks) {
  return marks.map((mark) => mark.text ?? mark.colour);
}
