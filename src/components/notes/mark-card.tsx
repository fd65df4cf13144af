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
import { markedParts } from '@/components/ui/verse-result';
import { FONTS, SIZES, SWATCHES } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { passageLabel } from '@/domain/reference-labels';
import { type ListedMark, wordsOf } from '@/features/notes';
import { useExcerptType } from '@/hooks/use-book-type';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';

type Props = { mark: ListedMark; today: Date; onMore: (mark: ListedMark) => void };

/** More than two lines can show, so that a long range is not laid out only to be cut. */
const QUOTED_CHARACTERS = 300;

function dayLabel(date: Date, today: Date): string {
  const daysAgo = differenceInCalendarDays(today, date);
  if (daysAgo === 0) return t('notes.today');
  if (daysAgo === 1) return t('notes.yesterday');
  return format(date, isSameYear(date, today) ? 'd MMM' : 'd MMM y');
}

export function MarkCard({ mark, today, onMore }: Props): ReactElement {
  const jumpToRead = useJumpToRead();
  const readingIn = useTranslationId();
  const { fontSize, lineHeight } = useExcerptType();
  const { line, accentTint } = usePalette();
  const { quote, excerpt } = mark;
  const { translationId } = quote;
  const passage = passageLabel(quote);
  const verseText = wordsOf(quote);
  const day = dayLabel(new Date(mark.createdAt), today);
  const isNote = mark.kind === 'note';
  const label = isNote
    ? `${t('notes.noteOn', { passage })}: ${mark.text}`
    : `${t('notes.highlightOn', { passage, colour: t(`notes.colours.${mark.colour}`), translationId })}: ${verseText}`;
  const withMatchesIn = (fontFamily: string): ReactElement[] =>
    markedParts(excerpt, { fontFamily, backgroundColor: accentTint });

  return (
    <View style={styles.item}>
      <Touchable label={label} onPress={() => jumpToRead(quote, isNote ? {} : { translationId })}>
        <Card style={styles.card}>
          <Row style={styles.heading}>
            {isNote ? (
              <Icon name="document-text" size={16} tone="accent" />
            ) : (
              <View style={[styles.dot, { backgroundColor: SWATCHES[mark.colour] }]} />
            )}
            <Text variant="strong" style={layout.shrink}>
              {passage}
            </Text>
          </Row>
          {isNote && <Text numberOfLines={6}>{withMatchesIn(FONTS.controlStrong)}</Text>}
          <Text
            variant="excerpt"
            tone={isNote ? 'quiet' : 'text'}
            numberOfLines={isNote ? 2 : 5}
            style={[{ fontSize, lineHeight }, isNote && [styles.quoted, { borderColor: line }]]}>
            {isNote ? verseText.slice(0, QUOTED_CHARACTERS) : withMatchesIn(FONTS.bookStrong)}
          </Text>
          <Text variant="detail" tone="quiet">
            {isNote && translationId === readingIn ? day : `${day} · ${translationId}`}
          </Text>
        </Card>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        tone="quiet"
        label={t(`notes.options.${mark.kind}`, { passage })}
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
  quoted: { marginTop: 2, paddingLeft: 10, borderLeftWidth: 3 },
  dot: { width: 14, height: 14, margin: 1, borderRadius: 7 },
  more: { position: 'absolute', top: 3, right: 4 },
});
