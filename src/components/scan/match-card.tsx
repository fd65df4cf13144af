import { useQuery } from '@tanstack/react-query';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { VerseNumber } from '@/components/read/verse-parts';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { CONTROL_TEXT_SCALE, SIZES, TYPE } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { chapterIndex } from '@/domain/chapters';
import { passageOf } from '@/domain/passages';
import { chapterLabel } from '@/domain/reference-labels';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales';
import type { VerseRef } from '@/types/bible';
import type { PageOffer } from '@/types/scan';

const VERSE_LINES = 2;

function FirstVerse({ book, chapter, verse }: VerseRef): ReactElement {
  const { bible } = useFeatures();
  const translationId = useSetting('defaultTranslation');
  const { data, isPending } = useQuery({
    queryKey: ['scanned-verse', translationId, book, chapter, verse],
    queryFn: () => bible.loadVerses(translationId, [{ book, chapter, verse }]),
  });
  const words = data?.[0]?.text;
  return (
    <Text variant="excerpt" tone="quiet" numberOfLines={VERSE_LINES} style={styles.verse}>
      {words && <VerseNumber verse={verse} isTinted={false} />}
      {!isPending && (words ?? t('scan.opensAt', { verse }))}
    </Text>
  );
}

export function MatchCard({ offer }: { offer: PageOffer }): ReactElement {
  const { scan } = useFeatures();
  const jumpToRead = useJumpToRead();
  const arrival = { translationId: useSetting('defaultTranslation'), isToStay: true };
  const passage = passageOf(offer);
  const chapter = chapterLabel(offer);
  const reasons = [...new Set(offer.alternatives.map(({ reason }) => reason))];
  const isHigh = offer.confidence === 'high';

  useAnnouncement(t('scan.announce', { chapter }));
  useEffect(() => {
    void impactAsync(ImpactFeedbackStyle.Light);
  }, [chapter]);
  // "Not this" can take the card away before the finger has lifted.
  useEffect(() => () => scan.setTouched(false), [scan]);

  return (
    <Card
      testID="match-card"
      style={styles.card}
      onTouchStart={() => scan.setTouched(true)}
      onTouchEnd={() => scan.setTouched(false)}
      onTouchCancel={() => scan.setTouched(false)}>
      <ScrollView alwaysBounceVertical={false}>
        <Row spreads wraps>
          <Text
            role="heading"
            variant="bookTitle"
            maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
            style={layout.shrink}>
            {chapter}
          </Text>
          <Row accessible>
            <Text variant="tag" tone="quiet" maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
              {t('scan.confidence.label')}
            </Text>
            <Badge
              text={t(`scan.confidence.${offer.confidence}`)}
              fill={isHigh ? 'goodTint' : 'accentTint'}
              ink={isHigh ? 'good' : 'accent'}
            />
          </Row>
        </Row>
        <FirstVerse book={offer.book} chapter={offer.chapter} verse={offer.verse} />
        {reasons.map((reason) => (
          <Row key={reason} wraps>
            <Text variant="detail" tone="quiet">
              {t(`scan.alternatives.${reason}`)}
            </Text>
            {offer.alternatives
              .filter((other) => other.reason === reason)
              .sort((a, b) => chapterIndex(a) - chapterIndex(b))
              .map((other) => (
                <Chip
                  key={chapterLabel(other)}
                  label={chapterLabel(other)}
                  onPress={() => jumpToRead(passageOf(other), arrival)}
                />
              ))}
          </Row>
        ))}
      </ScrollView>
      <Row wraps>
        <Chip
          icon="play"
          label={t('scan.listen')}
          onPress={() => jumpToRead(passage, { ...arrival, startsListening: true })}
        />
        <Chip
          icon="reader-outline"
          label={t('scan.commentary')}
          onPress={() => jumpToRead(passage, { ...arrival, studyTab: 'commentary' })}
        />
      </Row>
      <ButtonRow>
        <Button kind="secondary" label={t('scan.notThis')} onPress={scan.refuse} />
        <Button label={t('scan.open')} onPress={() => jumpToRead(passage, arrival)} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: 4, paddingTop: 12, borderRadius: SIZES.sheetRadius },
  // The same height while the verse loads, so that the card does not jump.
  verse: { minHeight: VERSE_LINES * TYPE.excerpt.lineHeight, marginTop: 2 },
});
