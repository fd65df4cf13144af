import type { SpeechRate } from '@/types/settings';

// iOS speeds up steeply above 1, where 2 is the fastest that it can speak. These are estimates.
const IOS_RATES: Record<SpeechRate, number> = { 0.75: 0.8, 1: 1, 1.25: 1.08, 1.5: 1.16 };

/** The rate to give expo-speech for a speed. Android's scale is already a multiple of normal. */
export function engineRate(speed: SpeechRate, platform: string): number {
  return platform === 'ios' ? IOS_RATES[speed] : speed;
}
