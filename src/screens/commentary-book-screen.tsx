import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { ChapterNumbers } from '@/components/picker/chapter-numbers';
import { Prose } from '@/components/study/prose';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useFeatures } from '@/contexts/features-context';
import { bookOf } from '@/domain/chapters';
import { chapterLabel } from '@/domain/reference-labels';
import { useBookType } from '@/hooks/use-book-type';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { t } from '@/locales';
import type { StudyRoutes } from '@/types/navigation';

const PARTS = ['introduction', 'chapters'] as const;

export function CommentaryBookScreen({
  route,
  navigation,
}: NativeStackScreenProps<StudyRoutes, 'CommentaryBook'>): ReactElement {
  const { book } = route.params;
  const { study } = useFeatures();
  const type = useBookType();
  const jumpToRead = useJumpToRead();
  const [shown, setShown] = useState<(typeof PARTS)[number]>('introduction');
  const query = useQuery({
    queryKey: ['introduction', book],
    queryFn: () => study.loadIntroduction(book),
  });
  const openChapter = (chapter: number): void =>
    navigation.push('CommentaryChapter', { book, chapter });

  return (
    <Screen
      level="withinTab"
      surface="card"
      title={t('commentary.on', { subject: bookOf(book).name })}>
      <Row role="radiogroup" wraps style={layout.gutters}>
        {PARTS.map((part) => (
          <Chip
            key={part}
            label={t(`commentary.${part}`)}
            isChosen={part === shown}
            onPress={() => setShown(part)}
          />
        ))}
      </Row>
      <Loaded query={query}>
        {(introduction) => (
          <ScrollView key={shown} contentContainerStyle={layout.stack}>
            {shown === 'chapters' ? (
              <ChapterNumbers book={book} onChoose={openChapter} />
            ) : (
              <>
                <Prose body={introduction} type={type} onPassage={jumpToRead} />
                <Button
                  label={t('common.nextChapter', { chapter: chapterLabel({ book, chapter: 1 }) })}
                  onPress={() => openChapter(1)}
                />
              </>
            )}
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}
