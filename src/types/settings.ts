import type { TranslationId } from './bible';

export type ThemeName = 'light' | 'dark' | 'sepia';
export type SpeechRate = 0.75 | 1 | 1.25 | 1.5;

export type Settings = {
  fontSize: number;
  /** Nothing until the user chooses: the app follows the phone. */
  theme: ThemeName | null;
  defaultTranslation: TranslationId;
  /** Nothing for the default voice. */
  voiceId: string | null;
  speechRate: SpeechRate;
  analyticsEnabled: boolean;
  showStrongs: boolean;
  hasSeenTapHint: boolean;
};
