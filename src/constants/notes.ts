import type { HighlightColour } from '@/types/notes';

export const HIGHLIGHT_COLOURS: HighlightColour[] = ['yellow', 'green', 'blue', 'pink'];

export const MAX_NOTE_LENGTH = 5_000;

export const NOTES_FILE = { format: 'lampleaf-notes', version: 1, maxBytes: 50_000_000 };
