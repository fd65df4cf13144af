import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { FONTS } from '@/constants/theme';
import { passageLabel, verseRangeLabel } from '@/domain/reference-labels';
import { useBookType } from '@/hooks/use-book-type';
import { t } from '@/locales';
import type { Passage } from '@/types/bible';
import type { CommentarySection } from '@/types/study';

import { Prose } from './prose';

type Props = {
  section: CommentarySection;
  onRange: (passage: Passage) => void;
  onPassage: (passage: Passage) => void;
};

export function CommentarySectionView({ section, onRange, onPassage }: Props): ReactElement {
  const { title, body, ...range } = section;
  const type = useBookType();
  const titleType = {
    fontFamily: FONTS.bookStrong,
    fontSize: type.fontSize,
    lineHeight: type.fontSize * 1.35,
  };
  return (
    <View style={styles.section}>
      <Row gap={10}>
        <Chip
          text={verseRangeLabel(range)}
          label={t('commentary.readVerses', { passage: passageLabel(range) })}
          onPress={() => onRange(range)}
        />
        <Text role="heading" style={[titleType, layout.fill]}>
          {title}
        </Text>
      </Row>
      <Prose body={body} type={type} onPassage={onPassage} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4, paddingBottom: 22 },
});
