import type { Chance } from './chance';

// What a hand-held camera sees of a page's lines, at about three frames a second.

type Frames = string[][];

const PARTS_IN_VIEW = [0.06, 0.2, 0.4, 0.7];
const LINES_IN_SWEEP = 6;
const MISREAD_SHARES = [0.01, 0.03, 0.06, 0.1];
const LOOKALIKES = ['ceoa', 'il1', 'nur', 'hb', 'tf', 's5', '38', '60'];

export function held(lines: string[], frames = 6): Frames {
  return Array.from({ length: frames }, () => lines);
}

/** More and more of the page, from its top or its foot. */
export function slidingIn(lines: string[], chance: Chance): Frames {
  const isFromTop = chance.happens(0.5);
  return PARTS_IN_VIEW.map((part) => Math.ceil(lines.length * part)).map((count) =>
    isFromTop ? lines.slice(0, count) : lines.slice(-count),
  );
}

/** A few lines at a time, from the top to the foot. */
export function swept(lines: string[]): Frames {
  const step = LINES_IN_SWEEP / 2;
  return Array.from({ length: Math.ceil(lines.length / step) - 1 }, (_, frame) =>
    lines.slice(frame * step, frame * step + LINES_IN_SWEEP),
  );
}

/** Each frame with mistakes of its own: a letter lost, or taken for one like it. */
export function misread(frames: Frames, chance: Chance): Frames {
  const share = chance.oneOf(MISREAD_SHARES);
  function read(letter: string): string {
    if (!chance.happens(share)) return letter;
    const alike = LOOKALIKES.find((letters) => letters.includes(letter));
    return alike ? chance.oneOf(alike.replace(letter, '')) : '';
  }
  return frames.map((lines) => lines.map((line) => [...line].map(read).join('')));
}
