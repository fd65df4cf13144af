import { Fragment, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { FONTS } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { useExcerptType } from '@/hooks/use-book-type';
import type { VerseText } from '@/types/bible';

type Props = Pick<TextProps, 'numberOfLines'> & { verses: VerseText[] };

/** Verses run together at the reader's size, with their numbers if there are several. */
export function NumberedVerses({ verses, numberOfLines }: Props): ReactElement {
  const type = useExcerptType();
  const { quiet } = usePalette();
  const number = { fontFamily: FONTS.control, fontSize: type.fontSize * 0.7, color: quiet };
  return (
    <Text style={type} numberOfLines={numberOfLines}>
      {verses.map(({ verse, text }, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {verses.length > 1 && <Text style={number}>{`${verse}\u00a0`}</Text>}
          {text}
        </Fragment>
      ))}
    </Text>
  );
}
