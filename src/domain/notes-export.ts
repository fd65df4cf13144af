import { NOTES_FILE } from '@/constants/notes';
import type { AllMarks } from '@/types/notes';

function halve({ notes, highlights }: AllMarks): AllMarks[] {
  const middle = Math.floor((notes.length + highlights.length) / 2);
  const highlightMiddle = Math.max(0, middle - notes.length);
  return [
    { notes: notes.slice(0, middle), highlights: highlights.slice(0, highlightMiddle) },
    { notes: notes.slice(middle), highlights: highlights.slice(highlightMiddle) },
  ];
}

/** One file's text, or several where one would be too large to import again. */
export function writeNotesFiles(marks: AllMarks, exportedAt: Date): string[] {
  const { format, version, maxBytes } = NOTES_FILE;
  const json = `${JSON.stringify({ format, version, exportedAt, ...marks }, null, 2)}\n`;
  // UTF-8 takes at most three bytes for each of a string's units, so most files need no encoding.
  const fits = json.length * 3 <= maxBytes || new TextEncoder().encode(json).length <= maxBytes;
  if (fits || marks.notes.length + marks.highlights.length === 1) return [json];
  return halve(marks).flatMap((half) => writeNotesFiles(half, exportedAt));
}
