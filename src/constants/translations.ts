import type { Translation, TranslationId } from '@/types/bible';

export const TRANSLATION_IDS: TranslationId[] = ['WEB', 'KJV', 'ASV', 'BBE'];

export const TRANSLATIONS: Record<TranslationId, Translation> = {
  WEB: { id: 'WEB', name: 'World English Bible', hasStrongs: false },
  KJV: { id: 'KJV', name: 'King James Version', hasStrongs: true },
  ASV: { id: 'ASV', name: 'American Standard Version', hasStrongs: false },
  BBE: { id: 'BBE', name: 'Bible in Basic English', hasStrongs: false },
};
