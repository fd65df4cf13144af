import type { ReactElement } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { useFeatures } from '@/contexts/features-context';
import { bookOf } from '@/domain/chapters';
import { chapterLabel, verseLabel } from '@/domain/reference-labels';
import { t } from '@/locales';
import type { ReadingPosition } from '@/types/bible';

type Props = { onOpen: (place: ReadingPosition) => void };

/** On a shorter screen, rows of places would crowd out the books, so they scroll sideways. */
const HEIGHT_FOR_ROWS = 700;

export function RecentPlaces({ onOpen }: Props): ReactElement | null {
  const recent = useStore(useFeatures().reading.store, (state) => state.recent);
  const { height, fontScale } = useWindowDimensions();
  const wraps = height / fontScale >= HEIGHT_FOR_ROWS;
  if (recent.length === 0) return null;

  return (
    <View>
      <View style={layout.gutters}>
        <SectionLabel>{t('picker.recent')}</SectionLabel>
      </View>
      <ScrollView
        horizontal={!wraps}
        scrollEnabled={!wraps}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        <Row wraps={wraps} style={layout.gutters}>
          {recent.map((place) => {
            const label = place.verse === 1 ? chapterLabel(place) : verseLabel(place);
            const { name, shortName } = bookOf(place.book);
            return (
              <Chip
                key={label}
                label={label}
                text={label.replace(name, shortName)}
                onPress={() => onOpen(place)}
              />
            );
          })}
        </Row>
      </ScrollView>
    </View>
  );
}
