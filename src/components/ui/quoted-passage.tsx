import type { ReactElement } from 'react';
import { StyleSheet, type TextProps, View } from 'react-native';

import { FONTS } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { passageLabel } from '@/domain/reference-labels';
import type { Passage, TranslationId } from '@/types/bible';

import { Text } from './text';

type Props = {
  passage: Passage;
  translationId: TranslationId;
  verses: { text: string }[];
  textStyle?: TextProps['style'];
};

export function QuotedPassage({ passage, translationId, verses, textStyle }: Props): ReactElement {
  return (
    <View style={[styles.quotation, { borderColor: usePalette().accent }]}>
      <Text variant="excerpt" style={[textStyle, styles.text]}>
        {verses.map(({ text }) => text).join(' ')}
      </Text>
      <Text variant="label" tone="accent">{`${passageLabel(passage)} · ${translationId}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quotation: { gap: 4, paddingLeft: 14, borderLeftWidth: 3 },
  text: { fontFamily: FONTS.bookItalic },
});
