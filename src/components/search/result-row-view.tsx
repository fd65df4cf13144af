import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnnouncedText } from '@/components/ui/announced-text';
import { SectionLabel } from '@/components/ui/section-label';
import { VerseResult } from '@/components/ui/verse-result';
import { SIZES } from '@/constants/theme';
import { isSameChapter } from '@/domain/chapters';
import { passageOf } from '@/domain/passages';
import { passageLabel, verseLabel } from '@/domain/reference-labels';
import { openingOf } from '@/domain/search/best-passages';
import type { ResultRow, ResultSection } from '@/domain/search/result-rows';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { t } from '@/locales';
import type { NamedPassage, SearchPage } from '@/types/search';

type Props = { row: ResultRow; firstPage: SearchPage };

function detailOf(section: ResultSection, { query, total, best }: SearchPage): string | undefined {
  if (section === 'all')
    return t('search.count', { count: total, translationId: query.translationId });
  return section === 'best' && best?.readAs
    ? t('search.readAs', { text: best.readAs.trim() })
    : undefined;
}

function rangeLabel(named: NamedPassage): string {
  const { first, last } = named;
  if (isSameChapter(first, last)) return passageLabel(openingOf(named));
  return `${verseLabel(first)}–${last.chapter}:${last.verse}`;
}

export function ResultRowView({ row, firstPage }: Props): ReactElement {
  const jumpToRead = useJumpToRead();
  switch (row.kind) {
    case 'heading': {
      const detail = detailOf(row.section, firstPage);
      return (
        <View style={styles.heading}>
          <SectionLabel>{t(`search.sections.${row.section}`)}</SectionLabel>
          {detail ? (
            <AnnouncedText variant="detail" tone="quiet">
              {detail}
            </AnnouncedText>
          ) : null}
        </View>
      );
    }
    case 'passage':
      return (
        <VerseResult
          reference={rangeLabel(row)}
          text={row.name}
          marks={[]}
          onPress={() => jumpToRead(openingOf(row))}
        />
      );
    case 'verse':
      return (
        <VerseResult
          reference={verseLabel(row.ref)}
          text={
            row.own?.text ?? t('common.omitted', { translationId: firstPage.query.translationId })
          }
          marks={row.own?.marks ?? []}
          isRemark={!row.own}
          other={row.other}
          onPress={() => jumpToRead(passageOf(row.ref))}
        />
      );
  }
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SIZES.padding, paddingTop: 4, paddingBottom: 8 },
});
