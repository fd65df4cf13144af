export function wordCount(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

export function lengthFaults(text: string, least: number, most = Infinity): string[] {
  const words = wordCount(text);
  if (words < least) return [`has ${words} words, and needs ${least}`];
  if (words > most) return [`has ${words} words, and may have ${most}`];
  return [];
}
