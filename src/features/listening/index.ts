import { firstVerseOf } from '@/domain/passages';
import { selectionOf } from '@/domain/selection';
import type { Reading } from '@/features/reading';
import type { Speech } from '@/features/speech';
import type { Unlock } from '@/features/unlock';
import type { VerseRef } from '@/types/bible';

export type Listening = {
  /** Reads aloud from a verse, or else from the selection or the top verse, and follows along. */
  start(from?: VerseRef): void;
  /** Brings the page back to the spoken verse. */
  rejoin(): void;
};

/** Joins read-aloud to the page. */
export function createListening(reading: Reading, speech: Speech, unlock: Unlock): Listening {
  function rejoin(): void {
    const { position } = speech.store.getState();
    if (position) reading.follow(position);
  }

  speech.store.subscribe(({ position }, before) => {
    if (position !== before.position && reading.store.getState().isFollowingSpeech) rejoin();
  });

  reading.store.subscribe(({ position }, before) => {
    if (position.translationId !== before.position.translationId) speech.stop();
  });

  return {
    rejoin,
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
