import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ChapterCommentary } from '@/components/study/chapter-commentary';
import { ChapterSteps } from '@/components/ui/chapter-steps';
import { Screen } from '@/components/ui/screen';
import { chapterLabel } from '@/domain/reference-labels';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { Remembering, useMemory } from '@/hooks/use-remembered';
import { t } from '@/locales';
import { studyRoute } from '@/navigation/study-route';
import type { Passage } from '@/types/bible';
import type { StudyRoutes } from '@/types/navigation';

/** Reading on adds no screen, so the list of books stays two Backs away. */
export function CommentaryChapterScreen({
  route,
  navigation,
}: NativeStackScreenProps<StudyRoutes, 'CommentaryChapter'>): ReactElement {
  const { book, chapter } = route.params;
  const { navigate } = useNavigation();
  const jumpToRead = useJumpToRead();
  const title = t('commentary.on', { subject: chapterLabel({ book, chapter }) });
  const memory = useMemory([book, chapter], route.params.memory);

  function leaveFor(passage: Passage): void {
    const here = studyRoute('CommentaryChapter', { book, chapter, memory: memory.save() });
    jumpToRead(passage, { origin: { label: title, route: here } });
  }

  return (
    <Screen level="withinTab" surface="card" title={title}>
      <Remembering memory={memory}>
        <ChapterCommentary
          at={{ book, chapter, verse: 1 }}
          onIntroduction={() => navigation.popTo('CommentaryBook', { book })}
          onMap={(id) => navigate('Map', { id })}
          onRange={leaveFor}
          onPassage={leaveFor}
          footer={<ChapterSteps from={{ book, chapter }} onStep={navigation.replaceParams} />}
        />
      </Remembering>
    </Screen>
  );
}
