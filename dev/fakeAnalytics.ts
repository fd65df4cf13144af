import type { Analytics, AnalyticsEvent } from '@/types/analytics';

export function createFakeAnalytics(): Analytics & { events: AnalyticsEvent[] } {
  const events: AnalyticsEvent[] = [];
  return { events, track: (event) => events.push(event) };
}
