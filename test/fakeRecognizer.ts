import type { FrameReading, TextRecognizer } from '@/types/camera';

export type FakeRecognizer = TextRecognizer<void> & {
  /** Queues the results of the next frames. An empty list is a frame with no text. */
  show(...results: string[][]): void;
  /** Queues a slow result, which arrives when the returned function is called. */
  showSlowly(lines: string[]): () => void;
  /** Queues a frame that cannot be read. */
  fail(): void;
};

/** Like the phone's recogniser, it gives each result once. After its script it sees no text. */
export function createFakeRecognizer(): FakeRecognizer {
  const script: (() => FrameReading)[] = [];

  return {
    recognize: () => script.shift()?.() ?? [],
    show(...results) {
      script.push(...results.map((lines) => () => lines));
    },
    showSlowly(lines) {
      let arrive = () => {};
      const reading = new Promise<string[]>((resolve) => {
        arrive = () => resolve(lines);
      });
      script.push(() => reading);
      return arrive;
    },
    fail() {
      script.push(() => Promise.reject(new Error('The frame could not be read')));
    },
  };
}
