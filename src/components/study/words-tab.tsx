import { useQuery } from '@tanstack/react-query';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { OriginalWord } from '@/components/words/original-word';
import { WithWordFonts } from '@/components/words/with-word-fonts';
import { FONTS } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { verseLabel } from '@/domain/reference-labels';
import { useExcerptType } from '@/hooks/use-book-type';
import { t } from '@/locales';
import type { Passage } from '@/types/bible';
import type { PassageWord, StrongsId } from '@/types/words';

import { wordsQuery } from './study-queries';
import { StudyList } from './study-scroll';

type Opens = { onWord: (id: StrongsId) => void };

function WordRow({ item, onWord }: Opens & { item: PassageWord }): ReactElement {
  const { line } = usePalette();
  const type = useExcerptType();
  const { phrase, word } = item;
  return (
    <Touchable
      role="link"
      label={`${phrase}: ${word.transliteration}, ${word.gloss}`}
      onPress={() => onWord(word.id)}
      style={[styles.row, { borderColor: line }]}>
      <View style={layout.fill}>
        <Row wraps>
          <Text style={[type, layout.shrink]}>{phrase}</Text>
          <OriginalWord word={word} size={type.fontSize} />
        </Row>
        <Row wraps style={styles.meaning}>
          <Text variant="detail" tone="quiet" style={layout.shrink}>
            {word.gloss}
          </Text>
          <Text variant="detail" tone="quiet" style={[layout.shrink, styles.transliteration]}>
            {word.transliteration}
          </Text>
        </Row>
      </View>
      <Icon name="chevron-forward" size={16} tone="quiet" />
    </Touchable>
  );
}

export function WordsTab({ passage, onWord }: Opens & { passage: Passage }): ReactElement {
  const { words } = useFeatures();
  const query = useQuery(wordsQuery(words, passage));
  return (
    <WithWordFonts>
      <Loaded query={query}>
        {(items) => (
          <StudyList
            name="words"
            items={items}
            batch={8}
            renderItem={(item, index) => (
              <Fragment key={index}>
                {item.verse !== items[index - 1]?.verse && (
                  <View style={styles.verse}>
                    <SectionLabel>{t('study.inKjv', { reference: verseLabel(item) })}</SectionLabel>
                  </View>
                )}
                <WordRow item={item} onWord={onWord} />
              </Fragment>
            )}
          />
        )}
      </Loaded>
    </WithWordFonts>
  );
}

const styles = StyleSheet.create({
  verse: { paddingTop: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 4,
    borderBottomWidth: 1,
  },
  meaning: { marginTop: -4, marginBottom: 4 },
  transliteration: { flexGrow: 1, fontFamily: FONTS.greek, textAlign: 'right' },
});
