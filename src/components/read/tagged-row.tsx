import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { verseOf } from '@/domain/passages';
import { taggedPhrases } from '@/domain/tagged-phrases';
import { t } from '@/locales';
import type { WordTag } from '@/types/words';

import { NoteMarker } from './note-marker';
import { verseBlockStyle } from './page-styles';
import type { RowProps } from './row-props';
import { StyledWords } from './verse-parts';

/** A verse with Strong's numbers under its words. Its number opens what a tap on the verse would. */
export function TaggedRow({
  chapter,
  row,
  marks,
  type,
  actions,
  tags,
}: RowProps & { tags: WordTag[] }): ReactElement {
  const palette = usePalette();
  const [piece] = row.pieces;
  const [{ tint, isSpoken, hasNote }] = marks;
  const { verse, text, opensVerse: isVerse } = piece;
  const wordType = [
    type,
    { lineHeight: Math.round(type.fontSize * 1.45) },
    !isVerse && styles.title,
  ];
  const tagType = {
    fontSize: Math.max(11, type.fontSize * 0.58),
    lineHeight: Math.max(14, type.fontSize * 0.75),
  };

  return (
    <View
      testID={`verse-${verse}`}
      aria-selected={isSpoken}
      style={[styles.phrases, verseBlockStyle(piece, isVerse && tint ? palette[tint] : undefined)]}>
      {isVerse && (
        <Chip
          text={String(verse)}
          label={t('read.verseWithText', { verse, text })}
          onPress={() => actions.pressVerse(verseOf(chapter, verse))}
          style={styles.number}
        />
      )}
      {taggedPhrases(text, tags).map((phrase, index) => {
        const words = (
          <Text key={index} style={wordType}>
            <StyledWords piece={piece} span={phrase} fontSize={type.fontSize} />
          </Text>
        );
        if (phrase.strongsIds.length === 0) return words;
        const [main, ...others] = phrase.strongsIds;
        return (
          <Touchable
            key={index}
            label={`${text.slice(phrase.start, phrase.end)} ${main}`}
            onPress={() => actions.openWord(phrase.strongsIds)}
            style={styles.phrase}>
            {words}
            <Text variant="tag" tone={tint ? 'text' : 'accent'} style={tagType}>
              {others.length > 0 ? `${main}+` : main}
            </Text>
          </Touchable>
        );
      })}
      {hasNote && <NoteMarker chapter={chapter} piece={piece} type={type} actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  phrases: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 7,
    rowGap: 2,
    paddingTop: 4,
  },
  number: { justifyContent: 'flex-start' },
  phrase: { maxWidth: '100%', alignItems: 'center', justifyContent: 'flex-start' },
  title: { fontFamily: FONTS.bookItalic },
});
