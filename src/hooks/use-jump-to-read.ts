import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useFeatures } from '@/contexts/features-context';
import type { Passage } from '@/types/bible';
import type { JumpOptions } from '@/types/reading';

type Options = JumpOptions & { startsListening?: boolean };

/** Shows a passage in Read, with a way back. */
export function useJumpToRead(): (passage: Passage, options?: Options) => void {
  const { reading, listening } = useFeatures();
  const navigation = useNavigation();
  return (passage, options) => {
    reading.jump(passage, options);
    if (options?.startsListening) listening.start();
    Keyboard.dismiss();
    navigation.navigate('Tabs', { screen: 'Read' }, { pop: true });
  };
}
