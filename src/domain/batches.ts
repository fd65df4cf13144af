/** Lets the screen draw and answer a touch in the middle of long work. */
export function breathe(): Promise<void> {
  return new Promise((resume) => setTimeout(resume));
}

/** Few trips to native code, yet each short enough for the screen to draw between them. */
export const BATCH_SIZE = 500;

export function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
