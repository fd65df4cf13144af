export type Rewrite = [pattern: RegExp, replacement: string];

/** Applies each rewrite to the result of the one before. */
export function rewriteText(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
