import type { Reading } from '@/features/reading';
import type { Speech } from '@/features/speech';

export type Listening = {
  /** Reads aloud from a verse of the open chapter, or from its top verse, and follows along. */
  start(verse?: number): void;
  /** Brings the page back to the spoken verse. */
  rejoin(): void;
};

/** Joins read-aloud to the page. */
export function createListening(reading: Reading, speech: Speech): Listening {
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
    start(verse) {
      const { position } = reading.store.getState();
      const from = { ...position, verse: verse ?? position.verse };
      reading.follow(from);
      speech.play(from);
    },
  };
}
