export type AnalyticsEvent =
  | { name: 'screen_viewed' }
  | { name: 'scan_matched'; matched: boolean }
  | { name: 'audio_played' }
  | { name: 'translation_switched' };

export type Analytics = { track(event: AnalyticsEvent): void };
