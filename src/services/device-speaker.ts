import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speaker } from '@/types/speech';

import { engineRate } from './engine-rate';

export const deviceSpeaker: Speaker = {
  locale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  async listVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.map(({ identifier, name, language }) => ({ id: identifier, name, language }));
  },
  speak({ text, voiceId, rate, onWord, ...callbacks }) {
    Speech.speak(text, {
      ...callbacks,
      onBoundary: ({ charIndex }: { charIndex: number }) => onWord(charIndex),
      // Given a region too, Android would fall back to the phone's own language.
      language: 'en',
      voice: voiceId,
      rate: engineRate(rate, Platform.OS),
    });
  },
  stop: () => void Speech.stop(),
  isSpeaking: () => Speech.isSpeakingAsync(),
};
