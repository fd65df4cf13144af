import fc from 'fast-check';

import { HIGHLIGHT_COLOURS } from '@/constants/notes';
import { TRANSLATION_IDS } from '@/constants/translations';
import { CHAPTERS } from '@/domain/chapters';
import { isBlank, storableText } from '@/domain/note-rules';
import { lastVerseOf } from '@/domain/verse-numbering';

import { notePhone, notesFile } from '../../../../test/note-phone';
import { ROMANS_8_28, addHighlight, addNote, gist, highlightItem, noteItem } from './samples';

const anyVerse = fc
  .tuple(fc.constantFrom(...CHAPTERS), fc.nat())
  .map(([chapter, number]) => ({ ...chapter, verse: (number % lastVerseOf(chapter)) + 1 }));

const anyText = fc
  .oneof(
    ...['grapheme', 'binary', 'binary-ascii'].map((unit) => fc.string({ unit, size: 'medium' })),
  )
  .filter((text) => !isBlank(text));

const anyNotes = fc.array(fc.tuple(anyVerse, anyText, fc.nat(5)), { minLength: 1 });
const anyHighlights = fc.array(
  fc.tuple(anyVerse, fc.constantFrom(...HIGHLIGHT_COLOURS), fc.constantFrom(...TRANSLATION_IDS)),
);

test('whatever is exported from one phone is imported whole by another', async () => {
  const roundTrip = fc.asyncProperty(anyNotes, anyHighlights, async (notes, highlights) => {
    const [old, fresh] = [notePhone(), notePhone()];
    for (const [ref, text, more] of notes) {
      await addNote(old.notes, ref, text, Math.min(ref.verse + more, lastVerseOf(ref)));
    }
    for (const highlight of highlights) await addHighlight(old.notes, ...highlight);

    await fresh.importFile(await old.exported());
    expect(await fresh.list()).toEqual(await old.list());
    const texts = gist(await fresh.list({ kind: 'note' })).reverse();
    expect(texts).toEqual(notes.map(([, text]) => storableText(text)));
  });
  await fc.assert(roundTrip, { seed: 828, numRuns: 100 });
});

test('an export is named by the local date', async () => {
  const { notes, shared } = notePhone();
  await addNote(notes, ROMANS_8_28, 'Memorise');
  expect(await notes.exportMarks()).toBe('offered');
  expect(shared).toMatchObject([{ name: 'lampleaf-notes-2027-01-07.json' }]);
});

test('with nothing to export, the share sheet stays shut', async () => {
  const { notes, shared } = notePhone();
  expect(await notes.exportMarks()).toBe('nothingToExport');
  expect(shared).toEqual([]);
});

test('notes that would pass 50 MB are exported in parts that each import', async () => {
  const [old, fresh] = [notePhone(), notePhone()];
  const text = '👨‍👩‍👧‍👦'.repeat(5_000);
  for (const verse of [1, 2]) {
    const notes = Array.from({ length: 201 }, () => noteItem({ text }));
    await old.importFile(notesFile({ notes, highlights: [highlightItem({ verse })] }));
  }
  await old.notes.exportMarks();

  const results = [];
  for (const { name, json } of old.shared) {
    const { notes, highlights } = await fresh.importFile(json);
    results.push([name, notes.added, highlights.added]);
  }
  expect(results).toEqual([
    ['lampleaf-notes-2027-01-07-1-of-2.json', 202, 0],
    ['lampleaf-notes-2027-01-07-2-of-2.json', 200, 2],
  ]);
});
