import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Prose } from '@/components/study/prose';
import { StudyScroll } from '@/components/study/study-scroll';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { CONTROL_TEXT_SCALE, FONTS } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { passageLabel } from '@/domain/reference-labels';
import { useBookType } from '@/hooks/use-book-type';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales';
import type { Passage } from '@/types/bible';
import type { DevotionalDay } from '@/types/study';

import { FoldedPassage } from './folded-passage';

export function DevotionalCard({ day }: { day: DevotionalDay }): ReactElement {
  const { study } = useFeatures();
  const { line } = usePalette();
  const translationId = useSetting('defaultTranslation');
  const type = useBookType();
  const jumpToRead = useJumpToRead();
  const query = useQuery({
    queryKey: ['devotional', translationId, day],
    queryFn: () => study.loadDevotional(translationId, day),
    placeholderData: keepPreviousData,
  });

  function openCited(cited: Passage, title: string): void {
    jumpToRead(cited, {
      translationId,
      origin: { label: title, route: ['Tabs', { screen: 'Today' }] },
    });
  }

  return (
    <Loaded query={query}>
      {({ day: loadedDay, title, passage, verses, body, prayer }) => (
        <StudyScroll name="devotional" key={loadedDay} contentContainerStyle={layout.stack}>
          <Card style={styles.card}>
            <View style={styles.part}>
              <Text role="heading" variant="bookTitle" maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
                {title}
              </Text>
              <Row spreads wraps>
                <Text
                  variant="detail"
                  tone="quiet"
                  maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                  style={styles.reference}>
                  {`${passageLabel(passage)} · ${translationId}`}
                </Text>
                <Chip
                  label={t('today.readPassage')}
                  onPress={() => jumpToRead(passage, { translationId })}
                />
              </Row>
              <FoldedPassage verses={verses} />
            </View>
            <Prose
              body={body}
              type={type}
              translationId={translationId}
              onPassage={(cited) => openCited(cited, title)}
            />
            <View style={[styles.part, styles.prayer, { borderColor: line }]}>
              <SectionLabel>{t('today.prayer')}</SectionLabel>
              <Prose
                body={prayer}
                type={{ ...type, fontFamily: FONTS.bookItalic }}
                translationId={translationId}
                onPassage={(cited) => openCited(cited, title)}
              />
            </View>
          </Card>
        </StudyScroll>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  part: { gap: 4 },
  reference: { flexGrow: 1, flexBasis: 120 },
  prayer: { paddingTop: 8, borderTopWidth: 1 },
});
