import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { BookGrid } from '@/components/picker/book-grid';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { UnlockGate } from '@/components/unlock-gate';
import { BOOKS } from '@/constants/books';
import { t } from '@/locales';
import type { StudyRoutes } from '@/types/navigation';

export function CommentaryBooksScreen({
  navigation,
}: NativeStackScreenProps<StudyRoutes, 'CommentaryBooks'>): ReactElement {
  return (
    <Screen level="withinTab" title={t('commentary.title')}>
      <ScrollView contentContainerStyle={layout.stack}>
        <UnlockGate>
          <BookGrid
            books={BOOKS}
            onChoose={(book) => navigation.navigate('CommentaryBook', { book })}
          />
        </UnlockGate>
      </ScrollView>
    </Screen>
  );
}
