import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { CONTROL_TEXT_SCALE, FONTS } from '@/constants/theme';
import type { WordSummary } from '@/types/words';

type Props = { word: Pick<WordSummary, 'language' | 'lemma'>; size: number };

/** Hebrew is set larger than Greek to look the same size, with room above and below for its points. */
export function OriginalWord({ word, size }: Props): ReactElement {
  const face =
    word.language === 'greek'
      ? ({ fontFamily: FONTS.greek, fontSize: size } as const)
      : ({ fontFamily: FONTS.hebrew, fontSize: size * 1.25, writingDirection: 'rtl' } as const);
  return (
    <Text
      maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
      style={[face, { flexGrow: 1, maxWidth: '100%', lineHeight: size * 2, textAlign: 'right' }]}>
      {word.lemma}
    </Text>
  );
}
