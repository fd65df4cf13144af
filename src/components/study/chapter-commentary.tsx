import { useQuery } from '@tanstack/react-query';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { useFeatures } from '@/contexts/features-context';
import { bookOf } from '@/domain/chapters';
import { coversVerse } from '@/domain/passages';
import { t } from '@/locales';
import type { Passage, VerseRef } from '@/types/bible';

import { CommentarySectionView } from './commentary-section-view';
import { commentaryQuery } from './study-queries';
import { StudyList } from './study-scroll';

type Props = {
  /** The verse whose section it opens at, in the KJV's numbering. */
  at: VerseRef;
  footer?: ReactNode;
  onIntroduction: () => void;
  onMap: (id: number) => void;
  /** A section's verse range was tapped. */
  onRange: (passage: Passage) => void;
  onPassage: (passage: Passage) => void;
};

/** So many sections fill the sheet, which lets the first of them scroll to its top. */
const BATCH = 3;

/** A chapter's sections. Over the one that it opens at, chips lead to the introduction and maps. */
export function ChapterCommentary(props: Props): ReactElement {
  const { at, footer, onIntroduction, onMap, onRange, onPassage } = props;
  const { book, verse } = at;
  const { study } = useFeatures();
  const [opensAt, setOpensAt] = useState(verse === 1 ? 0 : null);
  const query = useQuery(commentaryQuery(study, at));

  return (
    <Loaded query={query}>
      {({ sections, maps }) => (
        <StudyList
          name="commentary"
          opensAt={opensAt}
          items={sections}
          batch={BATCH}
          firstBatch={sections.findIndex((section) => coversVerse(section, verse)) + BATCH}
          footer={footer}
          renderItem={(section) => (
            <Fragment key={section.verseStart}>
              {coversVerse(section, verse) && (
                <Row
                  wraps
                  gap={4}
                  style={styles.chips}
                  onLayout={({ nativeEvent }) => setOpensAt(nativeEvent.layout.y)}>
                  <Chip
                    label={t('commentary.about', { book: bookOf(book).name })}
                    onPress={onIntroduction}
                  />
                  {maps.map(({ id, title }) => (
                    <Chip
                      key={id}
                      icon="map-outline"
                      text={title}
                      label={t('maps.open', { title })}
                      onPress={() => onMap(id)}
                      style={layout.shrink}
                    />
                  ))}
                </Row>
              )}
              <CommentarySectionView section={section} onRange={onRange} onPassage={onPassage} />
            </Fragment>
          )}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: 4 },
});
