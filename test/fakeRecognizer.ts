import type { FrameReading, TextRecognizer } from '@/types/camera';

export type FakeRecognizer = TextRecognizer<void> & {
  /** Queues the results of the next frames. An empty list is a frame with no text. */
  show(...results: string[][]): void;
  /** Queues a slow result, which arrives when the returned function is called. */
  showSlowly(lines: string[]): () => void;
  /** Queues a frame that cannot be read. */
  fail(): void;
};

/**
 * Behaves like the phone's recogniser: its first reading is empty, and with nothing new to say it
 * repeats its last finished result, from one visit to the next.
 */
export function createFakeRecognizer(): FakeRecognizer {
  let finished: string[] = [];
  const script: (() => FrameReading)[] = [() => finished];

  function finish(lines: string[]): string[] {
    finished = lines;
    return lines;
  }

  return {
    recognize: () => script.shift()?.() ?? finished,
    show(...results) {
      script.push(...results.map((lines) => () => finish(lines)));
    },
    showSlowly(lines) {
      let arrive = () => {};
      const reading = new Promise<string[]>((resolve) => {
        arrive = () => resolve(finish(lines));
      });
      script.push(() => reading);
      return arrive;
    },
    fail() {
      script.push(() => Promise.reject(new Error('The frame could not be read')));
    },
  };
}
