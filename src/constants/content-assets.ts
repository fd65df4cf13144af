import type { ContentName } from '@/types/database';

/** Made by `npm run content`. */
export const CONTENT_ASSETS: Record<ContentName, number> = {
  bible: require('../../assets/content/bible.db'),
  search: require('../../assets/content/search.db'),
  study: require('../../assets/content/study.db'),
  related: require('../../assets/content/related.db'),
  words: require('../../assets/content/words.db'),
  scan: require('../../assets/content/scan.db'),
};
