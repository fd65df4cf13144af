import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_TEXT_SCALE } from '@/constants/theme';
import { adjacentChapter } from '@/domain/chapters';
import { chapterLabel, citedBookName, shorterChapterLabels } from '@/domain/reference-labels';
import type { BookType } from '@/hooks/use-book-type';
import { t } from '@/locales';
import type { ChapterRef } from '@/types/bible';

import { pageColumnStyle } from './page-styles';

type Props = { chapter: ChapterRef; type: BookType };
type StepProps = { from: ChapterRef; step: 1 | -1; onOpen: (chapter: ChapterRef) => void };

/** Two labels of this many characters fit side by side on the narrowest phone. */
const LONGEST_STEP_LABEL = 15;

export function ChapterOpening({ chapter, type }: Props): ReactElement {
  const numeral = { fontSize: type.fontSize * 3, lineHeight: Math.round(type.fontSize * 3.8) };
  return (
    <View
      accessible
      role="heading"
      aria-label={chapterLabel(chapter)}
      style={[pageColumnStyle(type), styles.opening]}>
      <Text variant="label" tone="quiet" style={styles.book}>
        {citedBookName(chapter.book)}
      </Text>
      <Text maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={[type, numeral]}>
        {chapter.chapter}
      </Text>
    </View>
  );
}

function ChapterStep({ from, step, onOpen }: StepProps): ReactElement {
  const to = adjacentChapter(from, step);
  if (!to) return <View />;
  const isNext = step === 1;
  const label = chapterLabel(to);
  return (
    <Touchable
      label={t(isNext ? 'read.next' : 'read.previous', { chapter: label })}
      onPress={() => onOpen(to)}
      style={[styles.step, { flexDirection: isNext ? 'row-reverse' : 'row' }]}>
      <Icon name={isNext ? 'chevron-forward' : 'chevron-back'} size={16} tone="quiet" />
      <Text variant="detail" tone="quiet" style={[layout.shrink, isNext && styles.next]}>
        {label.length > LONGEST_STEP_LABEL ? shorterChapterLabels(to)[0] : label}
      </Text>
    </Touchable>
  );
}

export function ChapterEnding({
  chapter,
  type,
  onOpen,
}: Props & Pick<StepProps, 'onOpen'>): ReactElement {
  return (
    <Row spreads gap={16} style={[pageColumnStyle(type), styles.ending]}>
      <ChapterStep from={chapter} step={-1} onOpen={onOpen} />
      <ChapterStep from={chapter} step={1} onOpen={onOpen} />
    </Row>
  );
}

const styles = StyleSheet.create({
  opening: { alignItems: 'center', paddingTop: 36, paddingBottom: 4 },
  book: { fontSize: 13, letterSpacing: 2, textTransform: 'uppercase', textAlign: 'center' },
  ending: { paddingTop: 28, paddingBottom: 20 },
  step: { flexShrink: 1, alignItems: 'center', gap: 4 },
  next: { textAlign: 'right' },
});
