import { type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, useWindowDimensions } from 'react-native';

import { SectionLabel } from '@/components/ui/section-label';
import { bookOf } from '@/domain/chapters';
import { t } from '@/locales';
import type { Book, Testament } from '@/types/bible';

import { ChoiceGrid } from './choice-grid';

type Props = {
  books: Book[];
  current?: number;
  onChoose: (book: number) => void;
  /** Reports where the current book's testament begins. */
  onCurrentLayout?: ViewProps['onLayout'];
};

const TESTAMENTS: Testament[] = ['OT', 'NT'];
/** Below this, "Thessalonians" does not fit a third of the screen. */
const WIDTH_FOR_THREE_COLUMNS = 360;

export function BookGrid({ books, current, onChoose, onCurrentLayout }: Props): ReactElement[] {
  const { width, fontScale } = useWindowDimensions();
  const columns = width / fontScale >= WIDTH_FOR_THREE_COLUMNS ? 3 : 2;
  return TESTAMENTS.filter((testament) => books.some((book) => book.testament === testament)).map(
    (testament) => (
      <View
        key={testament}
        style={styles.testament}
        onLayout={current && bookOf(current).testament === testament ? onCurrentLayout : undefined}>
        <SectionLabel>{t(`testaments.${testament}`)}</SectionLabel>
        <ChoiceGrid
          choices={books
            .filter((book) => book.testament === testament)
            .map(({ number, name }) => ({ value: number, text: name, label: name }))}
          columns={columns}
          current={current}
          onChoose={onChoose}
        />
      </View>
    ),
  );
}

const styles = StyleSheet.create({
  testament: { gap: 12 },
});
