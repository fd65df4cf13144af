import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { SectionLabel } from '@/components/ui/section-label';
import { CONTROL_TEXT_SCALE } from '@/constants/theme';
import { t } from '@/locales';
import type { Book, BookGroup } from '@/types/bible';

import { ChoiceGrid, type Opening } from './choice-grid';

type Props = {
  books: Book[];
  current?: number;
  opening?: Opening;
  onGroupTop?: (group: BookGroup, y: number) => void;
  onChoose: (book: number) => void;
};

/** For a screen at least so wide beside its text, the columns and the longest name given in full. */
const LAYOUTS = [
  { width: 480, columns: 3, longestName: Infinity },
  { width: 360, columns: 3, longestName: '1 Corinthians'.length },
  { width: 310, columns: 3, longestName: 'Revelation'.length },
  { width: 0, columns: 2, longestName: 'Revelation'.length },
];

export function BookGrid({ books, onGroupTop, ...grid }: Props): ReactElement[] {
  const { width, fontScale } = useWindowDimensions();
  const room = width / Math.min(fontScale, CONTROL_TEXT_SCALE);
  const { columns, longestName } = LAYOUTS.find((each) => room >= each.width)!;
  return [...new Set(books.map(({ group }) => group))].map((group) => (
    <View
      key={group}
      style={styles.group}
      onLayout={({ nativeEvent }) => onGroupTop?.(group, nativeEvent.layout.y)}>
      <SectionLabel>{t(`picker.groups.${group}`)}</SectionLabel>
      <ChoiceGrid
        choices={books
          .filter((book) => book.group === group)
          .map(({ number, name, shortName }) => ({
            value: number,
            text: name.length <= longestName ? name : shortName,
            label: name,
          }))}
        columns={columns}
        {...grid}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  group: { gap: 8 },
});
