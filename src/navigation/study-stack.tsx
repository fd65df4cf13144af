import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CommentaryBookScreen } from '@/screens/commentary-book-screen';
import { CommentaryBooksScreen } from '@/screens/commentary-books-screen';
import { CommentaryChapterScreen } from '@/screens/commentary-chapter-screen';
import { DictionaryScreen } from '@/screens/dictionary-screen';
import { SearchScreen } from '@/screens/search-screen';
import { StudyScreen } from '@/screens/study-screen';
import type { StudyRoutes } from '@/types/navigation';

import { guardScreen } from './guard-screen';

const Stack = createNativeStackNavigator<StudyRoutes>();

export function StudyStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
      <Stack.Screen name="StudyHome" component={StudyScreen} />
      <Stack.Screen
        name="Search"
        component={SearchScreen}
        // A search from the picker goes back to Read, but iOS's swipe would uncover Study.
        options={({ route }) => ({ gestureEnabled: !route.params })}
      />
      <Stack.Screen name="CommentaryBooks" component={CommentaryBooksScreen} />
      <Stack.Screen name="CommentaryBook" component={CommentaryBookScreen} />
      <Stack.Screen name="CommentaryChapter" component={CommentaryChapterScreen} />
      <Stack.Screen name="Dictionary" component={DictionaryScreen} />
    </Stack.Navigator>
  );
}
