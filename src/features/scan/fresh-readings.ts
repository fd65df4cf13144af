import type { FrameReading } from '@/types/camera';

/**
 * Passes on only what is new from one visit's readings. The recogniser repeats its last result,
 * even one from an earlier visit, so the first reading only sets what counts as a repeat.
 */
export function freshReadings(onLines: (lines: string[]) => void): (reading: FrameReading) => void {
  let framesTaken = 0;
  let newestRead = 0;
  let lastText: string | undefined;

  function receive(frame: number, lines: string[]): void {
    const text = lines.join('\n');
    if (frame < newestRead || text === lastText) return;
    const isFirst = lastText === undefined;
    newestRead = frame;
    lastText = text;
    if (!isFirst) onLines(lines);
  }

  return (reading) => {
    framesTaken += 1;
    const frame = framesTaken;
    Promise.resolve(reading).then(
      (lines) => receive(frame, lines),
      // A failure is no text, but it must not make the next repeat look new.
      () => {
        if (frame > newestRead) onLines([]);
      },
    );
  };
}
