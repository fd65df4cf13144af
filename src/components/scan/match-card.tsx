import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { CONTROL_TEXT_SCALE, SIZES } from '@/constants/theme';
import { TRANSLATIONS } from '@/constants/translations';
import { passageOf } from '@/domain/passages';
import { chapterLabel } from '@/domain/reference-labels';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales';
import type { VerseRef } from '@/types/bible';
import type { PageOffer } from '@/types/scan';

export function MatchCard({
  offer,
  onReject,
}: {
  offer: PageOffer;
  onReject: () => void;
}): ReactElement {
  const translationId = useSetting('defaultTranslation');
  const jumpToRead = useJumpToRead();
  const open = (place: VerseRef): void =>
    jumpToRead(passageOf(place), { translationId, isToStay: true });
  const reasons = [...new Set(offer.alternatives.map(({ reason }) => reason))];
  const isHigh = offer.confidence === 'high';
  useAnnouncement(t('scan.announce', { chapter: chapterLabel(offer) }));
  useEffect(() => {
    void impactAsync(ImpactFeedbackStyle.Light);
  }, []);

  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false}>
        <Row spreads>
          <Text
            role="heading"
            variant="bookTitle"
            maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
            style={layout.shrink}>
            {chapterLabel(offer)}
          </Text>
          <Badge
            text={t(`scan.confidence.${offer.confidence}`)}
            fill={isHigh ? 'goodTint' : 'accentTint'}
            ink={isHigh ? 'good' : 'accent'}
          />
        </Row>
        <Text variant="detail" tone="quiet">
          {t('scan.opensAt', { verse: offer.verse, translation: TRANSLATIONS[translationId].name })}
        </Text>
        {reasons.map((reason) => (
          <Row key={reason} wraps>
            <Text variant="detail" tone="quiet">
              {t(`scan.alternatives.${reason}`)}
            </Text>
            {offer.alternatives
              .filter((other) => other.reason === reason)
              .map((other) => (
                <Chip
                  key={chapterLabel(other)}
                  label={chapterLabel(other)}
                  onPress={() => open(other)}
                />
              ))}
          </Row>
        ))}
      </ScrollView>
      <ButtonRow>
        <Button kind="secondary" label={t('scan.notThis')} onPress={onReject} />
        <Button label={t('scan.open')} onPress={() => open(offer)} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: 12, borderRadius: SIZES.sheetRadius },
});
