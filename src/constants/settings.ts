import type { SpeechRate, ThemeName } from '@/types/settings';

export const FONT_SIZE = { min: 14, max: 28, initial: 18 };
export const THEME_NAMES: ThemeName[] = ['light', 'dark', 'sepia'];
export const SPEECH_RATES: SpeechRate[] = [0.75, 1, 1.25, 1.5];
