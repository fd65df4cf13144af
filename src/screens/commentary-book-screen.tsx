import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ChapterNumbers } from '@/components/picker/chapter-numbers';
import { Introduction } from '@/components/study/introduction';
import { Button } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { TabStrip } from '@/components/ui/tab-strip';
import { bookOf } from '@/domain/chapters';
import { chapterLabel } from '@/domain/reference-labels';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { Remembering, useMemory } from '@/hooks/use-remembered';
import { t } from '@/locales';
import { studyRoute } from '@/navigation/study-route';
import type { Passage } from '@/types/bible';
import type { StudyRoutes } from '@/types/navigation';

const PARTS = ['introduction', 'chapters'] as const;

export function CommentaryBookScreen({
  route,
  navigation,
}: NativeStackScreenProps<StudyRoutes, 'CommentaryBook'>): ReactElement {
  const { book, part = 'introduction' } = route.params;
  const jumpToRead = useJumpToRead();
  const title = t('commentary.on', { subject: bookOf(book).name });
  const memory = useMemory([book], route.params.memory);
  const openChapter = (chapter: number): void =>
    navigation.push('CommentaryChapter', { book, chapter });

  function leaveFor(passage: Passage): void {
    const here = studyRoute('CommentaryBook', { book, memory: memory.save() });
    jumpToRead(passage, { origin: { label: title, route: here } });
  }

  return (
    <Screen level="withinTab" surface="card" title={title}>
      <TabStrip
        tabs={PARTS}
        chosen={part}
        labelOf={(each) => t(`commentary.${each}`)}
        onChoose={(chosen) => navigation.setParams({ part: chosen })}
      />
      {part === 'chapters' ? (
        <ScrollView contentContainerStyle={[layout.stack, layout.belowField]}>
          <ChapterNumbers book={book} onChoose={openChapter} />
        </ScrollView>
      ) : (
        <Remembering memory={memory}>
          <Introduction
            book={book}
            onPassage={leaveFor}
            footer={
              <Button
                label={t('common.nextChapter', { chapter: chapterLabel({ book, chapter: 1 }) })}
                onPress={() => openChapter(1)}
              />
            }
          />
        </Remembering>
      )}
    </Screen>
  );
}
