import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SWATCHES } from '@/constants/theme';
import { passageLabel } from '@/domain/reference-labels';
import type { ListedMark } from '@/features/notes';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';

type Props = { mark: ListedMark; today: Date; onMore: (mark: ListedMark) => void };

function dayLabel(date: Date, today: Date): string {
  const daysAgo = differenceInCalendarDays(today, date);
  if (daysAgo === 0) return t('notes.today');
  if (daysAgo === 1) return t('notes.yesterday');
  return format(date, isSameYear(date, today) ? 'd MMM' : 'd MMM y');
}

export function MarkCard({ mark, today, onMore }: Props): ReactElement {
  const jumpToRead = useJumpToRead();
  const readingIn = useTranslationId();
  const place = passageLabel(mark);
  const { translationId, verses } = mark.quote;
  const verseText = verses.map(({ text }) => text).join(' ');
  const isNote = mark.kind === 'note';
  const label = isNote
    ? `${t('notes.noteOn', { passage: place })}: ${mark.text}`
    : `${t('notes.highlightOn', { passage: place, colour: t(`notes.colours.${mark.colour}`), translationId })}: ${verseText}`;

  return (
    <View style={styles.item}>
      <Touchable label={label} onPress={() => jumpToRead(mark, isNote ? {} : { translationId })}>
        <Card style={styles.card}>
          <Row wraps spreads style={styles.heading}>
            <Row style={layout.shrink}>
              {isNote ? (
                <Icon name="document-text" size={16} tone="accent" />
              ) : (
                <View style={[styles.dot, { backgroundColor: SWATCHES[mark.colour] }]} />
              )}
              <Text variant="strong" style={layout.shrink}>
                {place}
              </Text>
              {(!isNote || translationId !== readingIn) && (
                <Text variant="detail" tone="quiet">
                  {translationId}
                </Text>
              )}
            </Row>
            <Text variant="detail" tone="quiet">
              {dayLabel(new Date(mark.createdAt), today)}
            </Text>
          </Row>
          {isNote && <Text numberOfLines={6}>{mark.text}</Text>}
          <Text variant="excerpt" tone="quiet" numberOfLines={isNote ? 3 : 6}>
            {verseText}
          </Text>
        </Card>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        tone="quiet"
        label={t(`notes.options.${mark.kind}`, { passage: place })}
        onPress={() => onMore(mark)}
        style={styles.more}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: SIZES.padding, marginBottom: 12 },
  card: { gap: 6, paddingTop: 13 },
  heading: { paddingRight: 32 },
  dot: { width: 14, height: 14, margin: 1, borderRadius: 7 },
  more: { position: 'absolute', top: 3, right: 4 },
});
