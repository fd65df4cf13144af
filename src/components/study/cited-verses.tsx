import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, use, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { type Citation, citedVerses } from '@/domain/prose';
import { useRemembered } from '@/hooks/use-remembered';
import { t } from '@/locales';
import type { TranslationId } from '@/types/bible';

import { NumberedVerses } from './numbered-verses';
import { RevealContext } from './study-scroll';

type Props = {
  reference: string;
  citation: Citation;
  translationId: TranslationId;
  /** It was opened by a tap just now, and so is brought into view. */
  isNew: boolean;
  onOpen: () => void;
  onClose: () => void;
};

const FIRST_VERSES = 5;
const MORE_VERSES = 15;

/** The verses of a reference, shown where it was tapped. */
export function CitedVerses(props: Props): ReactElement {
  const { reference, citation, translationId, isNew, onOpen, onClose } = props;
  const { bible } = useFeatures();
  const { ground } = usePalette();
  const reveal = use(RevealContext);
  const card = useRef<View>(null);
  const needsRevealing = useRef(isNew);
  const [count, setCount] = useRemembered(`${reference} verses`, FIRST_VERSES);
  const refs = citedVerses(citation);
  const query = useQuery({
    queryKey: ['cited', translationId, citation.first, citation.last, count],
    queryFn: () => bible.loadVerses(translationId, refs.slice(0, count)),
    placeholderData: keepPreviousData,
  });

  function revealOnce(): void {
    if (needsRevealing.current && card.current) reveal(card.current);
    needsRevealing.current = false;
  }

  return (
    <View ref={card} style={[styles.card, { backgroundColor: ground }]}>
      <Row gap={0}>
        <Text variant="label" tone="quiet" style={layout.fill}>
          {`${reference} · ${translationId}`}
        </Text>
        <Chip text={t('study.open')} label={t('study.openIt', { reference })} onPress={onOpen} />
        <IconButton
          icon="chevron-up"
          tone="quiet"
          label={t('study.hideIt', { reference })}
          onPress={onClose}
        />
      </Row>
      <Loaded query={query}>
        {(verses) => (
          <View style={styles.verses} onLayout={revealOnce}>
            {verses.length > 0 ? (
              <NumberedVerses verses={verses} />
            ) : (
              <Text tone="quiet">{t('study.onlyInKjv', { translationId })}</Text>
            )}
            {count < refs.length && (
              <Touchable
                label={t('study.moreVerses')}
                onPress={() => setCount(count + MORE_VERSES)}
                style={styles.more}>
                <Text variant="label" tone="accent">
                  {t('study.moreVerses')}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: 14, borderRadius: SIZES.cardRadius },
  verses: { paddingRight: 14, paddingBottom: 14 },
  more: { marginBottom: -12 },
});
