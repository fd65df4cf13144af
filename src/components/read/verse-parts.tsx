import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FONTS } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import type { Piece } from '@/domain/page-rows';
import { cutAtSpans } from '@/domain/spans';
import type { Span } from '@/types/bible';

// React Native has no superscript style.
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
export const NO_BREAK_SPACE = '\u00a0';
const SMALL_CAPITAL_SCALE = 0.8;

type WordsProps = { piece: Piece; span?: Span; fontSize: number };

/** Some of a verse's words, with their italics and small capitals. Goes inside a Text. */
export function StyledWords({ piece, span = piece, fontSize }: WordsProps): ReactNode {
  const styled = piece.styles.map(([start, end, style]) => ({ start, end, style }));
  return cutAtSpans(span, styled).map(({ start, end, marked }) => {
    const words = piece.text.slice(start, end);
    if (!marked) return words;
    if (marked.style === 'added')
      return (
        <Text key={start} style={styles.added}>
          {words}
        </Text>
      );
    return (
      <Fragment key={start}>
        {words[0]}
        <Text style={{ fontSize: fontSize * SMALL_CAPITAL_SCALE }}>{words.slice(1)}</Text>
      </Fragment>
    );
  });
}

export function VerseNumber({
  verse,
  isTinted,
}: {
  verse: number;
  isTinted: boolean;
}): ReactElement {
  const palette = usePalette();
  const digits = String(verse).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
  return (
    <Text style={[styles.number, { color: isTinted ? palette.text : palette.quiet }]}>
      {digits + NO_BREAK_SPACE}
    </Text>
  );
}

const styles = StyleSheet.create({
  added: { fontFamily: FONTS.bookItalic },
  number: { fontFamily: FONTS.control },
});
