import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { ResultList } from '@/components/ui/result-list';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FONTS, SIZES } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { t } from '@/locales';
import type { StrongsId, WordSummary } from '@/types/words';

import { DefinitionText } from './definition-text';
import { OriginalWord } from './original-word';

type Opens = { onOpen: (id: StrongsId) => void };

function WordResult({ word, onOpen }: Opens & { word: WordSummary }): ReactElement {
  const { line } = usePalette();
  const gloss = word.isUnused ? t('words.unused') : word.gloss;
  return (
    <Touchable
      role="link"
      label={`${word.id} ${word.transliteration}, ${gloss}`}
      onPress={() => onOpen(word.id)}
      style={[styles.result, { borderColor: line }]}>
      <Row wraps>
        <Text variant="label" tone="accent">
          {word.id}
        </Text>
        <Text style={[styles.serif, layout.shrink]}>{word.transliteration}</Text>
        <OriginalWord word={word} size={18} />
      </Row>
      <Text variant="label">{gloss}</Text>
      {!word.isUnused && <DefinitionText parts={word.definition} />}
    </Touchable>
  );
}

export function WordResults({ text, onOpen }: Opens & { text: string }): ReactElement {
  const { words } = useFeatures();
  const query = useQuery({
    queryKey: ['dictionary', text],
    queryFn: () => words.search(text),
    placeholderData: keepPreviousData,
  });
  return (
    <Loaded query={query}>
      {(found) =>
        found.length === 0 ? (
          <Notice icon="search" title={t('dictionary.none')} message={t('dictionary.hint')} />
        ) : (
          <ResultList
            subject={text}
            data={found}
            renderItem={({ item }) => <WordResult word={item} onOpen={onOpen} />}
          />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  result: {
    marginHorizontal: SIZES.padding,
    paddingTop: 4,
    paddingBottom: 10,
    borderBottomWidth: 1,
  },
  serif: { fontFamily: FONTS.greek },
});
