import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useFeatures } from '@/contexts/features-context';
import { firstVerseOf } from '@/domain/passages';
import type { Passage, TranslationId } from '@/types/bible';

/** Shows a passage in Read, with a way back. The translation stays unless one is named. */
export function useJumpToRead(): (passage: Passage, translationId?: TranslationId) => void {
  const { reading } = useFeatures();
  const navigation = useNavigation();
  return (passage, translationId) => {
    const current = reading.store.getState().position.translationId;
    reading.jump({ ...firstVerseOf(passage), translationId: translationId ?? current }, passage);
    Keyboard.dismiss();
    navigation.navigate('Tabs', { screen: 'Read' }, { pop: true });
  };
}
