import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { CommentarySectionView } from '@/components/study/commentary-section-view';
import { ChapterSteps } from '@/components/ui/chapter-steps';
import { layout } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { chapterLabel } from '@/domain/reference-labels';
import { useCommentary } from '@/hooks/use-commentary';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { t } from '@/locales';
import type { ChapterRef } from '@/types/bible';
import type { StudyRoutes } from '@/types/navigation';

export function CommentaryChapterScreen({
  route,
  navigation,
}: NativeStackScreenProps<StudyRoutes, 'CommentaryChapter'>): ReactElement {
  const chapter = route.params;
  const query = useCommentary(chapter);
  const jumpToRead = useJumpToRead();

  // Reading straight through, each new book starts with its introduction.
  function step(to: ChapterRef): void {
    if (to.book > chapter.book) navigation.push('CommentaryBook', { book: to.book });
    else navigation.setParams(to);
  }

  return (
    <Screen
      level="withinTab"
      surface="card"
      title={t('commentary.on', { subject: chapterLabel(chapter) })}>
      <Loaded query={query}>
        {(sections) => (
          <ScrollView key={chapterLabel(chapter)}>
            {sections.map((section) => (
              <CommentarySectionView
                key={section.verseStart}
                section={section}
                onPassage={jumpToRead}
              />
            ))}
            <View style={layout.stack}>
              <ChapterSteps from={chapter} onStep={step} />
            </View>
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}
