import type { ReactElement } from 'react';
import { StyleSheet, Text as NestedText, type StyleProp, type TextStyle } from 'react-native';

import { FONTS, SIZES } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { cutAtSpans } from '@/domain/spans';
import { useExcerptType } from '@/hooks/use-book-type';
import type { FoundVerse, MatchedText } from '@/types/search';

import { Text } from './text';
import { Touchable } from './touchable';

type Props = MatchedText & {
  reference: string;
  /** The text is a remark about the verse, and not its words. */
  isRemark?: boolean;
  other?: FoundVerse['other'];
  onPress: () => void;
};

export function markedParts(
  { text, marks }: MatchedText,
  style: StyleProp<TextStyle>,
): ReactElement[] {
  return cutAtSpans({ start: 0, end: text.length }, marks).map(({ start, end, marked }) => (
    <NestedText key={start} style={marked && style}>
      {text.slice(start, end)}
    </NestedText>
  ));
}

/** A verse in a list of results, with the words that were sought marked. */
export function VerseResult({ reference, isRemark, other, onPress, ...own }: Props): ReactElement {
  const { line, accentTint, quiet } = usePalette();
  const type = useExcerptType();
  const otherLabel = other ? ` ${other.translationId}: ${other.text}` : '';
  return (
    <Touchable
      role="link"
      label={`${reference}, ${own.text}${otherLabel}`}
      onPress={onPress}
      style={[styles.result, { borderColor: line }]}>
      <Text variant="label" tone="accent">
        {reference}
      </Text>
      {isRemark ? (
        <Text>{own.text}</Text>
      ) : (
        <Text style={type}>
          {markedParts(own, [styles.marked, { backgroundColor: accentTint }])}
        </Text>
      )}
      {other && (
        <Text style={[type, { color: quiet }]}>
          <Text variant="label" tone="quiet" style={{ lineHeight: type.lineHeight }}>
            {other.translationId}
          </Text>{' '}
          {markedParts(other, styles.marked)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  result: { gap: 4, marginHorizontal: SIZES.padding, paddingVertical: 12, borderTopWidth: 1 },
  marked: { fontFamily: FONTS.bookStrong },
});
