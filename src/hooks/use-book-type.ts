import { BOOK_LINE_HEIGHT, FONTS } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';

import { useSetting } from './use-setting';

export type BookType = { fontFamily: string; fontSize: number; lineHeight: number; color: string };

const EXCERPT_LINE_HEIGHT = 1.5;

export function useBookTypeAt(fontSize: number): BookType {
  const { text } = usePalette();
  return {
    fontFamily: FONTS.book,
    fontSize,
    lineHeight: Math.round(fontSize * BOOK_LINE_HEIGHT),
    color: text,
  };
}

/** The style of scripture and long prose, at the reader's size and in their theme. */
export function useBookType(): BookType {
  return useBookTypeAt(useSetting('fontSize'));
}

/** The same for verses quoted in a list or card, whose lines are set closer. */
export function useExcerptType(): BookType {
  const type = useBookType();
  return { ...type, lineHeight: Math.round(type.fontSize * EXCERPT_LINE_HEIGHT) };
}
