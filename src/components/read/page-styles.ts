import type { ViewStyle } from 'react-native';

import type { Piece } from '@/domain/page-rows';
import type { BookType } from '@/hooks/use-book-type';

const MARGIN = 22;
/** About 70 characters. */
const LONGEST_LINE_IN_EMS = 34;
const RADIUS = 6;
const TINT_REACH = 12;

export function pageColumnStyle({ fontSize }: BookType): ViewStyle {
  const maxWidth = fontSize * LONGEST_LINE_IN_EMS + 2 * MARGIN;
  return { width: '100%', maxWidth, alignSelf: 'center', paddingHorizontal: MARGIN };
}

/** A verse that has whole rows is tinted as one block, which reaches a little into the margins. */
export function verseBlockStyle(
  { opensVerse, closesVerse }: Piece,
  tint: string | undefined,
): ViewStyle {
  const top = opensVerse ? RADIUS : 0;
  const bottom = closesVerse ? RADIUS : 0;
  return {
    marginHorizontal: -TINT_REACH,
    paddingHorizontal: TINT_REACH,
    backgroundColor: tint,
    borderTopLeftRadius: top,
    borderTopRightRadius: top,
    borderBottomLeftRadius: bottom,
    borderBottomRightRadius: bottom,
  };
}
