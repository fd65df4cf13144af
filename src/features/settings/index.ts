import { z } from 'zod';
import { type StoreApi, createStore } from 'zustand/vanilla';

import { FONT_SIZE, SPEECH_RATES, THEME_NAMES } from '@/constants/settings';
import { TRANSLATION_IDS } from '@/constants/translations';
import type { SavedValue } from '@/db/saved-value';
import type { Settings } from '@/types/settings';

/** Each field falls back to its default by itself, so one damaged field loses no other. */
const SETTINGS = z.object({
  fontSize: z.int().min(FONT_SIZE.min).max(FONT_SIZE.max).catch(FONT_SIZE.initial),
  theme: z.literal(THEME_NAMES).nullable().catch(null),
  defaultTranslation: z.literal(TRANSLATION_IDS).catch('WEB'),
  voiceId: z.string().nullable().catch(null),
  speechRate: z.literal(SPEECH_RATES).catch(1),
  analyticsEnabled: z.boolean().catch(true),
  showStrongs: z.boolean().catch(false),
  hasSeenTapHint: z.boolean().catch(false),
});

/** The saved settings, in a store that saves each change. */
export async function loadSettings(saved: SavedValue): Promise<StoreApi<Settings>> {
  const settings = SETTINGS.parse(await saved.load());
  const store = createStore<Settings>(() => settings);
  store.subscribe((changed) => saved.save(changed));
  return store;
}
