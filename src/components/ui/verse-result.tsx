import type { ReactElement } from 'react';
import { StyleSheet, Text as NestedText } from 'react-native';

import { FONTS, SIZES } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { cutAtSpans } from '@/domain/spans';
import type { Span } from '@/types/bible';

import { Text } from './text';
import { Touchable } from './touchable';

type Props = { reference: string; text: string; marks: Span[]; onPress: () => void };

/** A verse in a list of results, with the words that were sought marked. */
export function VerseResult({ reference, text, marks, onPress }: Props): ReactElement {
  const { line, accentTint } = usePalette();
  return (
    <Touchable
      role="link"
      label={`${reference}, ${text}`}
      onPress={onPress}
      style={[styles.result, { borderColor: line }]}>
      <Text variant="label" tone="accent">
        {reference}
      </Text>
      <Text variant="excerpt">
        {cutAtSpans({ start: 0, end: text.length }, marks).map(({ start, end, marked }) => (
          <NestedText
            key={start}
            style={marked && [styles.marked, { backgroundColor: accentTint }]}>
            {text.slice(start, end)}
          </NestedText>
        ))}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  result: { gap: 2, marginHorizontal: SIZES.padding, paddingVertical: 12, borderTopWidth: 1 },
  marked: { fontFamily: FONTS.bookStrong },
});
