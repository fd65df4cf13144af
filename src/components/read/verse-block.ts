import type { ViewStyle } from 'react-native';

import type { Piece } from '@/domain/page-rows';

const RADIUS = 6;

/** A verse that has whole rows is tinted as one block, which reaches a little into the margins. */
export function verseBlockStyle(
  { opensVerse, closesVerse }: Piece,
  tint: string | undefined,
): ViewStyle {
  const top = opensVerse ? RADIUS : 0;
  const bottom = closesVerse ? RADIUS : 0;
  return {
    marginHorizontal: -8,
    paddingHorizontal: 8,
    backgroundColor: tint,
    borderTopLeftRadius: top,
    borderTopRightRadius: top,
    borderBottomLeftRadius: bottom,
    borderBottomRightRadius: bottom,
  };
}
