import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { passageLabel } from '@/domain/reference-labels';
import { useRemembered } from '@/hooks/use-remembered';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';
import type { Passage } from '@/types/bible';
import type { RelatedText } from '@/types/study';

import { NumberedVerses } from './numbered-verses';
import { BEST_RELATED, relatedQuery } from './study-queries';
import { StudyScroll } from './study-scroll';

type Opens = { onPassage: (passage: Passage) => void };

const BATCH = 10;
/** A parallel account may run to a whole chapter. */
const LINES_OF_A_LONG_PASSAGE = 8;

function RelatedRow({ related, onPassage }: Opens & { related: RelatedText }): ReactElement {
  const { line } = usePalette();
  const { passage, relation, verses } = related;
  const reference = passageLabel(passage);
  const tag = relation === 'other' ? undefined : t(`study.relations.${relation}`);
  return (
    <Touchable
      role="link"
      label={[reference, tag, ...verses.map(({ text }) => text)].filter(Boolean).join(', ')}
      onPress={() => onPassage(passage)}
      style={[styles.row, { borderColor: line }]}>
      <Row wraps spreads>
        <Text variant="label" tone="accent">
          {reference}
        </Text>
        {tag && (
          <Text variant="detail" tone="quiet">
            {tag}
          </Text>
        )}
      </Row>
      <NumberedVerses
        verses={verses}
        numberOfLines={verses.length > 1 ? LINES_OF_A_LONG_PASSAGE : undefined}
      />
    </Touchable>
  );
}

export function RelatedTab({ passage, onPassage }: Opens & { passage: Passage }): ReactElement {
  const { study } = useFeatures();
  const translationId = useTranslationId();
  const [count, setCount] = useRemembered('related count', BEST_RELATED);
  const query = useQuery({
    ...relatedQuery(study, translationId, passage, count),
    placeholderData: keepPreviousData,
  });

  return (
    <Loaded query={query}>
      {({ best, total }) => {
        if (total === 0) return <Notice icon="link" message={t('study.noneRelated')} />;
        const showMore = (): void => setCount(best.length + BATCH);
        const hasMore = best.length < total;
        return (
          <StudyScroll
            name="related"
            contentContainerStyle={layout.gutters}
            onNearEnd={hasMore && count > BEST_RELATED ? showMore : undefined}>
            {best.map((related, index) => (
              <RelatedRow key={index} related={related} onPassage={onPassage} />
            ))}
            {hasMore && count === BEST_RELATED && (
              <Button
                kind="secondary"
                label={t('study.showRest', { count: total - BEST_RELATED })}
                onPress={showMore}
                style={styles.rest}
              />
            )}
          </StudyScroll>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 12, borderBottomWidth: 1 },
  rest: { marginVertical: SIZES.padding },
});
