import { savedValue } from '@/db/saved-value';

import { loadReading } from '..';
import { memoryPreferences } from '../../../../test/memory-preferences';

const GENESIS_1 = { translationId: 'WEB', book: 1, chapter: 1, verse: 1 };
const JOHN_3_16 = { translationId: 'KJV', book: 43, chapter: 3, verse: 16 };

const launchWith = (stored = new Map()) =>
  loadReading(
    savedValue(memoryPreferences(stored), 'position', () => {}),
    { track() {} },
  );

test('the last place is restored with its translation', async () => {
  const stored = new Map();
  (await launchWith(stored)).jump(JOHN_3_16);
  expect((await launchWith(stored)).store.getState().position).toEqual(JOHN_3_16);
});

test('a saved place that does not exist gives Genesis 1', async () => {
  const reading = await launchWith(
    new Map([['position', JSON.stringify({ ...JOHN_3_16, chapter: 22 })]]),
  );
  expect(reading.store.getState().position).toEqual(GENESIS_1);
});

test('going back after a jump restores the verse and the translation', async () => {
  const reading = await launchWith();
  reading.scrollTo(20);
  reading.jump(JOHN_3_16);
  reading.goBack();
  expect(reading.store.getState()).toMatchObject({
    position: { ...GENESIS_1, verse: 20 },
    trail: [],
  });
});

test('a jump to the same place leaves nowhere to go back to', async () => {
  const reading = await launchWith();
  reading.jump(GENESIS_1);
  expect(reading.store.getState().trail).toEqual([]);
});

test('choosing a chapter forgets earlier jumps', async () => {
  const reading = await launchWith();
  reading.jump(JOHN_3_16);
  reading.open({ book: 8, chapter: 1, verse: 1 });
  expect(reading.store.getState().trail).toEqual([]);
});

test('swiping away and back returns to the same verse', async () => {
  const reading = await launchWith();
  reading.scrollTo(20);
  reading.turnTo({ book: 1, chapter: 2 });
  reading.turnTo({ book: 1, chapter: 1 });
  expect(reading.store.getState().position.verse).toBe(20);
});
