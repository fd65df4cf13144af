/** Writes an unexpected failure to the phone's own log, which the app neither keeps nor sends. */
export function logError(error: unknown): void {
  // oxlint-disable-next-line no-console
  console.error(error);
}
