import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { useBookTypeAt } from '@/hooks/use-book-type';
import { t } from '@/locales';
import type { Passage } from '@/types/bible';

import { Prose } from './prose';
import { StudyScroll } from './study-scroll';

const CAPTION_SIZE = 14;

type Props = { caption: string; onPassage: (passage: Passage) => void };

export function MapCaption({ caption, onPassage }: Props): ReactElement {
  const type = useBookTypeAt(CAPTION_SIZE);
  return (
    <View style={[styles.caption, { borderColor: usePalette().line }]}>
      <StudyScroll name="caption" contentContainerStyle={styles.text} More={MoreButton}>
        <Prose body={caption} type={type} onPassage={onPassage} />
      </StudyScroll>
    </View>
  );
}

function MoreButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable repeats label={t('maps.more')} style={styles.more} onPress={onPress}>
      <Text variant="label" tone="accent">
        {t('maps.more')}
      </Text>
      <Icon name="chevron-down" size={16} tone="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { maxHeight: '32%', borderTopWidth: StyleSheet.hairlineWidth },
  text: { padding: SIZES.padding, paddingTop: 12 },
  more: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
