import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Prose } from '@/components/study/prose';
import { StudyScroll } from '@/components/study/study-scroll';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { layout } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { QuotedPassage } from '@/components/ui/quoted-passage';
import { Text } from '@/components/ui/text';
import { CONTROL_TEXT_SCALE } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { versesInPassage } from '@/domain/passages';
import { useBookType } from '@/hooks/use-book-type';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales';

export function DevotionalCard({ date }: { date: Date }): ReactElement {
  const { study, bible } = useFeatures();
  const translationId = useSetting('defaultTranslation');
  const type = useBookType();
  const jumpToRead = useJumpToRead();
  const query = useQuery({
    queryKey: ['devotional', date.toDateString(), translationId],
    placeholderData: keepPreviousData,
    async queryFn() {
      const devotional = await study.loadDevotional(date);
      const { verses } = await bible.loadChapter(translationId, devotional.passage);
      return { ...devotional, verses: versesInPassage(verses, devotional.passage) };
    },
  });

  return (
    <Loaded query={query}>
      {({ dayOfYear, title, passage, verses, body }) => (
        <StudyScroll name="devotional" key={dayOfYear} contentContainerStyle={layout.stack}>
          <Card style={styles.card}>
            <Text role="heading" variant="bookTitle" maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
              {title}
            </Text>
            <QuotedPassage
              passage={passage}
              translationId={translationId}
              verses={verses}
              textStyle={type}
            />
            <Prose
              body={body}
              type={type}
              translationId={translationId}
              onPassage={(cited) =>
                jumpToRead(cited, {
                  translationId,
                  origin: { label: title, route: ['Tabs', { screen: 'Today' }] },
                })
              }
            />
            <Button
              icon="book-outline"
              label={t('today.readPassage')}
              onPress={() => jumpToRead(passage, { translationId })}
            />
          </Card>
        </StudyScroll>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: 18 },
});
