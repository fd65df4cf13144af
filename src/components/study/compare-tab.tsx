import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Loaded } from '@/components/ui/loaded';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { TRANSLATIONS } from '@/constants/translations';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { verseLabel } from '@/domain/reference-labels';
import { isSameVerse } from '@/domain/verse-numbering';
import { t } from '@/locales';
import type { Passage } from '@/types/bible';
import type { ComparedVerse } from '@/types/study';

import { NumberedVerses } from './numbered-verses';
import { StudyList } from './study-scroll';

type VerseProps = { compared: ComparedVerse; isOneOfSeveral: boolean };

function VerseInEach({ compared, isOneOfSeveral }: VerseProps): ReactElement {
  const { line } = usePalette();
  const { at, wordings } = compared;
  return (
    <View style={[styles.verse, isOneOfSeveral && [styles.ruled, { borderColor: line }]]}>
      {isOneOfSeveral && <SectionLabel>{verseLabel(at)}</SectionLabel>}
      {wordings.map(({ translationId, verse }) => (
        <View key={translationId} accessible style={styles.wording}>
          <Text variant="detail" tone="quiet">
            <Text variant="label">{translationId}</Text>
            {' · '}
            {verse && !isSameVerse(verse, at)
              ? t('study.printedAt', { reference: verseLabel(verse) })
              : TRANSLATIONS[translationId].name}
          </Text>
          {verse ? (
            <NumberedVerses verses={[verse]} />
          ) : (
            <Text tone="quiet">{t('common.omitted', { translationId })}</Text>
          )}
        </View>
      ))}
    </View>
  );
}

export function CompareTab({ passage }: { passage: Passage }): ReactElement {
  const { study } = useFeatures();
  const query = useQuery({
    queryKey: ['compare', passage],
    queryFn: () => study.loadComparison(passage),
  });
  return (
    <Loaded query={query}>
      {(verses) => (
        <StudyList
          name="compare"
          items={verses}
          batch={1}
          renderItem={(compared, index) => (
            <VerseInEach key={index} compared={compared} isOneOfSeveral={verses.length > 1} />
          )}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  verse: { gap: 14, paddingTop: 12 },
  ruled: { paddingTop: 6, paddingBottom: 16, borderBottomWidth: 1 },
  wording: { gap: 2 },
});
