import { createStore } from 'zustand/vanilla';

import { savedValue } from '@/db/saved-value';
import { passageOf } from '@/domain/passages';
import { verseLabel } from '@/domain/reference-labels';

import { loadReading } from '..';
import { memoryPreferences } from '../../../../test/memory-preferences';

const GENESIS_1 = { translationId: 'WEB', book: 1, chapter: 1, verse: 1 };
const JOHN_3_16 = { translationId: 'KJV', book: 43, chapter: 3, verse: 16 };
const mark = (chapter, verse = 1) => ({ book: 41, chapter, verse });
const psalm = (chapter, verse = 1) => ({ book: 19, chapter, verse });

async function launchWith(stored = new Map()) {
  const settings = createStore(() => ({ defaultTranslation: 'WEB' }));
  const saved = savedValue(memoryPreferences(stored), 'position', () => {});
  const reading = await loadReading({ saved, settings, analytics: { track() {} } });
  const state = reading.store.getState;
  return {
    ...reading,
    settings,
    state,
    lookAt: (ref, options?) => reading.jump(passageOf(ref), options),
    recent: () => state().recent.map(verseLabel),
    waysBack: () => state().trail.map(({ origin, from }) => origin?.label ?? verseLabel(from)),
    restart: () => launchWith(stored),
  };
}

const launchAt = (saved) => launchWith(new Map([['position', JSON.stringify(saved)]]));

describe('the saved place', () => {
  test('is restored with its translation', async () => {
    const reading = await launchWith();
    reading.open(JOHN_3_16);
    expect((await reading.restart()).state().position).toEqual(JOHN_3_16);
  });

  test('opens as version 1 stored it', async () => {
    expect((await launchAt(JOHN_3_16)).state()).toMatchObject({ position: JOHN_3_16, recent: [] });
  });

  test('keeps its chapter when its verse does not exist', async () => {
    const reading = await launchAt({ ...JOHN_3_16, verse: 99 });
    expect(reading.state().position).toEqual({ ...JOHN_3_16, verse: 1 });
  });

  test('is Genesis 1 when its chapter does not exist', async () => {
    const reading = await launchAt({ ...JOHN_3_16, chapter: 22 });
    expect(reading.state().position).toEqual(GENESIS_1);
  });
});

describe('recent places', () => {
  test('keep the place that a jump left, across a restart', async () => {
    const reading = await launchAt(mark(4, 26));
    reading.lookAt(psalm(23));
    expect((await reading.restart()).recent()).toEqual(['Mark 4:26']);
  });

  test('gain none from turning the page or choosing the next chapter', async () => {
    const reading = await launchAt(mark(4));
    reading.turnTo(mark(5));
    reading.open(mark(6));
    expect(reading.recent()).toEqual([]);
  });

  test('are the last eight, the latest first', async () => {
    const reading = await launchAt(psalm(100));
    for (const chapter of [90, 80, 70, 60, 50, 40, 30, 20, 10]) reading.open(psalm(chapter));
    expect(reading.state().recent.map(({ chapter }) => chapter)).toEqual([
      20, 30, 40, 50, 60, 70, 80, 90,
    ]);
  });

  test('still lead with the place being read after a dozen search results', async () => {
    const reading = await launchAt(mark(4, 26));
    for (let chapter = 1; chapter <= 12; chapter += 1) reading.lookAt(psalm(chapter));
    expect(reading.recent()[0]).toBe('Mark 4:26');
  });

  test('lose a place when the reader returns to it', async () => {
    const reading = await launchAt(mark(4, 26));
    reading.open(psalm(23));
    reading.open(reading.state().recent[0]);
    expect(reading.recent()).toEqual(['Psalm 23:1']);
  });

  test('lose no other when one is damaged', async () => {
    const reading = await launchAt({ ...GENESIS_1, recent: ['?', mark(99), JOHN_3_16] });
    expect(reading.recent()).toEqual(['John 3:16']);
  });
});

describe('the way back', () => {
  test('restores the verse and the translation', async () => {
    const reading = await launchAt(JOHN_3_16);
    reading.lookAt(psalm(23), { translationId: 'BBE' });
    reading.goBack();
    expect(reading.state()).toMatchObject({ position: JOHN_3_16, trail: [] });
  });

  test('leads to the place being read after three jumps in a row', async () => {
    const reading = await launchAt(mark(4, 26));
    for (const chapter of [1, 23, 46]) reading.lookAt(psalm(chapter));
    expect(reading.waysBack()).toEqual(['Mark 4:26']);
  });

  test('leads to a place that the reader came to stay at', async () => {
    const reading = await launchWith();
    reading.lookAt(mark(4, 26), { isToStay: true });
    reading.lookAt(psalm(23));
    expect(reading.waysBack()).toEqual(['Mark 4:26']);
  });

  test('is not offered by a jump to the same place', async () => {
    const reading = await launchWith();
    reading.lookAt(GENESIS_1);
    expect(reading.waysBack()).toEqual([]);
  });

  test('stays while the reader looks around the passage', async () => {
    const reading = await launchWith();
    reading.lookAt(mark(4, 10));
    reading.scrollTo(mark(4, 1));
    reading.scrollTo(mark(4, 20));
    expect(reading.waysBack()).toEqual(['Genesis 1:1']);
  });

  test.each([
    ['reads well past the passage', (reading) => reading.scrollTo(mark(4, 21))],
    ['turns the page', (reading) => reading.turnTo(mark(5))],
    ['chooses a chapter', (reading) => reading.open(psalm(1))],
  ])('goes when the reader %s', async (_, moveOn) => {
    const reading = await launchWith();
    reading.lookAt(mark(4, 10));
    moveOn(reading);
    expect(reading.waysBack()).toEqual([]);
  });

  test('reopens the sheet that was being studied', async () => {
    const reading = await launchAt(mark(4));
    const sheet = { kind: 'study', passage: passageOf(mark(4, 12)), tab: 'related' };
    reading.lookAt(psalm(23), { origin: { label: 'Mark 4:12', sheet } });
    reading.goBack();
    expect(reading.state()).toMatchObject({ position: mark(4), sheet });
  });

  test('leads through what was studied to the place being read', async () => {
    const reading = await launchAt(mark(4, 26));
    reading.lookAt(psalm(23));
    reading.lookAt(psalm(80), { origin: { label: 'H7462' } });
    expect(reading.waysBack()).toEqual(['Mark 4:26', 'H7462']);
  });

  test('is one step after several looks from a screen', async () => {
    const reading = await launchAt(mark(4, 26));
    const origin = { label: 'Today', route: ['Tabs', { screen: 'Today' }] };
    for (const chapter of [23, 80]) reading.lookAt(psalm(chapter), { origin });
    reading.goBack();
    expect(reading.state().position).toMatchObject(mark(4, 26));
  });

  test('reopens each sheet on its own page, though two have one name', async () => {
    const reading = await launchAt(mark(4, 26));
    const origin = { label: 'H7462', sheet: { kind: 'word', strongsIds: ['H7462'] } };
    for (const chapter of [23, 80]) reading.lookAt(psalm(chapter), { origin });
    reading.goBack();
    expect(reading.state().position).toMatchObject(psalm(23));
  });
});

describe('the selection', () => {
  test.each([
    ['reaches to a later verse', [4, 8], [4, 8]],
    ['reaches to an earlier verse', [4, 8, 2], [2, 8]],
    ['loses its first verse', [4, 8, 4], [5, 8]],
    ['loses its last verse', [4, 8, 8], [4, 7]],
    ['ends at a verse within it', [4, 8, 6], [4, 6]],
  ])('%s when that is tapped', async (_, taps, [verseStart, verseEnd]) => {
    const reading = await launchAt(mark(4));
    for (const verse of taps) reading.select(mark(4, verse));
    expect(reading.state().sheet.passage).toMatchObject({ verseStart, verseEnd });
  });

  test.each([
    ['its only verse is tapped', (reading) => reading.select(mark(4, 2))],
    ['the page is turned', (reading) => reading.turnTo(mark(5))],
    ['a link opens another chapter', (reading) => reading.lookAt(psalm(23))],
  ])('closes when %s', async (_, act) => {
    const reading = await launchAt(mark(4));
    reading.select(mark(4, 2));
    act(reading);
    expect(reading.state().sheet).toBeNull();
  });
});

describe('a verse that translations number differently', () => {
  const ROMANS_16 = { book: 45, chapter: 16 };
  const acts8 = (verse) => ({ book: 44, chapter: 8, verse });

  test('is sought where the translation has its words', async () => {
    const reading = await launchWith();
    reading.jump({ ...ROMANS_16, verseStart: 25, verseEnd: 27 });
    expect(reading.state().sought).toEqual({ book: 45, chapter: 14, verseStart: 24, verseEnd: 26 });
  });

  test('is the same verse after switching there and back', async () => {
    const reading = await launchAt({ ...ROMANS_16, verse: 26, translationId: 'KJV' });
    reading.switchTranslation('WEB');
    reading.switchTranslation('KJV');
    expect(verseLabel(reading.state().position)).toBe('Romans 16:26');
  });

  test('never ends a selection where it is omitted', async () => {
    const reading = await launchAt(acts8(36));
    for (const verse of [36, 38, 38]) reading.select(acts8(verse));
    expect(reading.state().sheet.passage).toEqual(passageOf(acts8(36)));
  });
});

describe('the default translation', () => {
  test('is the one that the reader last chose', async () => {
    const reading = await launchWith();
    reading.switchTranslation('ASV');
    expect(reading.settings.getState().defaultTranslation).toBe('ASV');
  });

  test('is not changed by a jump that shows another', async () => {
    const reading = await launchWith();
    reading.lookAt(psalm(23), { translationId: 'KJV' });
    expect(reading.settings.getState().defaultTranslation).toBe('WEB');
  });
});
