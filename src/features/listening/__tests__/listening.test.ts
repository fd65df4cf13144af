import { createStore } from 'zustand/vanilla';

import { savedValue } from '@/db/saved-value';
import { verseLabel } from '@/domain/reference-labels';
import { loadReading } from '@/features/reading';

import { createListening } from '..';
import { psalm23, setUpListening } from '../../../../test/listening';
import { memoryPreferences } from '../../../../test/memory-preferences';

const ROMANS_8 = { book: 45, chapter: 8, verse: 1 };
const inPsalm23 = (verseStart, verseEnd) => ({ book: 19, chapter: 23, verseStart, verseEnd });

beforeEach(() => jest.useFakeTimers());

async function listenFrom(position) {
  const { speech, settings, analytics, act, hear } = setUpListening('android');
  const saved = savedValue(memoryPreferences(), 'position', () => {});
  const launch = () => loadReading({ saved, settings, analytics });
  const reading = await launch();
  const listening = createListening(reading, speech, {
    store: createStore(() => ({ status: 'unlocked' })),
  });
  const placesOf = ({ position, recent }) => [position, ...recent].map(verseLabel);

  saved.save(position);
  reading.store.setState({ position });
  await act(() => listening.start());
  return {
    speech,
    reading,
    listening,
    places: () => placesOf(reading.store.getState()),
    placesAfterRestart: async () => placesOf((await launch()).store.getState()),
    async hearUpTo(label) {
      while (verseLabel(speech.store.getState().position) !== label) await hear(1);
    },
  };
}

test('following the voice through chapters moves one place', async () => {
  const { hearUpTo, places } = await listenFrom(psalm23(5));
  await hearUpTo('Psalm 25:2');
  expect(places()).toEqual(['Psalm 25:2']);
});

test('the page follows on after a scroll that leaves the spoken verse in view', async () => {
  const { listening, hearUpTo, places } = await listenFrom(psalm23(3));
  listening.scrollTo(inPsalm23(1, 3));
  await hearUpTo('Psalm 23:5');
  expect(places()).toEqual(['Psalm 23:5']);
});

test('a page that was scrolled ahead follows once the voice reaches it', async () => {
  const { listening, hearUpTo, places } = await listenFrom(psalm23(1));
  listening.scrollTo(inPsalm23(4, 5));
  await hearUpTo('Psalm 24:2');
  expect(places()).toEqual(['Psalm 24:2']);
});

test('a voice that reads on without the page is one recent place', async () => {
  const { reading, hearUpTo, places } = await listenFrom(psalm23(5));
  reading.open(ROMANS_8);
  await hearUpTo('Psalm 25:2');
  expect(places()).toEqual(['Romans 8:1', 'Psalm 25:2']);
});

test('a restart opens at the verse being spoken, and keeps the page among the places', async () => {
  const { reading, placesAfterRestart } = await listenFrom(psalm23(5));
  reading.open(ROMANS_8);
  expect(await placesAfterRestart()).toEqual(['Psalm 23:5', 'Romans 8:1']);
});

test('a restart opens where the reader went after pausing, and keeps the verse heard', async () => {
  const { speech, listening, placesAfterRestart } = await listenFrom(psalm23(5));
  speech.pause();
  listening.scrollTo(inPsalm23(1, 2));
  expect(await placesAfterRestart()).toEqual(['Psalm 23:1', 'Psalm 23:5']);
});

test('going on to the next chapter after pausing keeps the verse heard', async () => {
  const { speech, reading, placesAfterRestart } = await listenFrom(psalm23(5));
  speech.pause();
  reading.open({ book: 19, chapter: 24, verse: 1 });
  expect(await placesAfterRestart()).toEqual(['Psalm 24:1', 'Psalm 23:5']);
});

test('going back to the voice keeps the place that was being read', async () => {
  const { reading, listening, places } = await listenFrom(psalm23(5));
  reading.open(ROMANS_8);
  listening.rejoin();
  expect(places()).toEqual(['Psalm 23:5', 'Romans 8:1']);
});

test('the voice does not turn the page under an open sheet', async () => {
  const { reading, hearUpTo } = await listenFrom(psalm23(6));
  const sheet = { kind: 'study', passage: inPsalm23(1, 1), tab: 'commentary' };
  reading.showSheet(sheet);
  await hearUpTo('Psalm 24:2');
  expect(reading.store.getState()).toMatchObject({ position: psalm23(6), sheet });
});

test('a late scroll of the page that was left does not undo the move', async () => {
  const { reading, listening, places } = await listenFrom(psalm23(3));
  reading.open(ROMANS_8);
  listening.scrollTo(inPsalm23(2, 4));
  expect(places()[0]).toBe('Romans 8:1');
});
