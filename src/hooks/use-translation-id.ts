import { useStore } from 'zustand';

import { useFeatures } from '@/contexts/features-context';
import type { TranslationId } from '@/types/bible';

/** The translation being read. */
export function useTranslationId(): TranslationId {
  return useStore(useFeatures().reading.store, ({ position }) => position.translationId);
}
