import { isSameChapter } from '@/domain/chapters';
import { firstVerseOf, holdsVerse } from '@/domain/passages';
import { selectionOf } from '@/domain/selection';
import type { Reading } from '@/features/reading';
import type { Speech } from '@/features/speech';
import type { Unlock } from '@/features/unlock';
import type { Passage, ReadingPosition, VerseRef } from '@/types/bible';

export type Listening = {
  /** Reads aloud from a verse, or else from the selection or the top verse, and follows along. */
  start(from?: VerseRef): void;
  /** Brings the page back to the spoken verse. */
  rejoin(): void;
  /** The page has come in front with these verses in view. */
  show(inView: Passage): void;
  /** The reader has scrolled to these verses. */
  scrollTo(inView: Passage): void;
};

/**
 * Joins read-aloud to the page, which follows the voice whenever the spoken verse is in view. Once
 * they part, the spoken verse is a recent place, and a restart opens it until the reader moves with
 * the voice paused.
 */
export function createListening(reading: Reading, speech: Speech, unlock: Unlock): Listening {
  let lastInView: Passage | null = null;

  /** A page that is about to be replaced may still be coasting, and what it reports is no news. */
  function isOpen(inView: Passage): boolean {
    return isSameChapter(inView, reading.store.getState().position);
  }

  function show(inView: Passage): void {
    if (!isOpen(inView)) return;
    lastInView = inView;
    const spoken = speech.store.getState().position;
    if (spoken && holdsVerse(inView, spoken)) reading.follow(spoken);
  }

  function hear(spoken: ReadingPosition, previous: VerseRef | null): void {
    const { position, sheet, isFollowingSpeech } = reading.store.getState();
    // Turning the page would close the sheet that the reader is using.
    const isHeldBySheet = sheet !== null && !isSameChapter(spoken, position);
    if (isFollowingSpeech && !isHeldBySheet) return reading.follow(spoken);
    reading.stopFollowing();
    reading.addRecent(spoken, previous);
    reading.restartAt(spoken);
    if (holdsVerse(lastInView, spoken)) reading.follow(spoken);
  }

  speech.store.subscribe(({ position }, before) => {
    if (position === before.position) return;
    if (position) hear(position, before.position);
    else reading.stopFollowing();
  });

  reading.store.subscribe(({ position, isFollowingSpeech }, before) => {
    if (position.translationId !== before.position.translationId) speech.stop();
    const { position: spoken, status } = speech.store.getState();
    const isReadersMove = position !== before.position && !isFollowingSpeech;
    if (!spoken || !isReadersMove) return;
    if (before.isFollowingSpeech || status === 'playing') reading.addRecent(spoken);
    if (status === 'playing') reading.restartAt(spoken);
  });

  return {
    show,
    scrollTo(inView) {
      if (!isOpen(inView)) return;
      const spoken = speech.store.getState().position;
      if (!spoken || !holdsVerse(inView, spoken)) reading.scrollTo(firstVerseOf(inView));
      show(inView);
    },
    rejoin() {
      const spoken = speech.store.getState().position;
      if (!spoken || reading.store.getState().isFollowingSpeech) return;
      reading.open(spoken);
      reading.follow(spoken);
    },
    start(from) {
      if (unlock.store.getState().status !== 'unlocked')
        return reading.showSheet({ kind: 'lockedListening' });
      const { position, sheet } = reading.store.getState();
      const selection = selectionOf(sheet);
      reading.closeSheet();
      reading.follow(from ?? (selection ? firstVerseOf(selection) : position));
      speech.play(reading.store.getState().position);
    },
  };
}
