import { BIBLE_RECIPE } from './bible-database';
import { buildIfOutOfDate } from './recipe';
import { SCAN_RECIPE } from './scan-database';
import { SEARCH_RECIPE } from './search-database';
import { STUDY_RECIPE } from './study-database';
import { WORDS_RECIPE } from './words-database';

for (const recipe of [BIBLE_RECIPE, SEARCH_RECIPE, STUDY_RECIPE, SCAN_RECIPE, WORDS_RECIPE])
  buildIfOutOfDate(recipe);
console.log('Content is up to date.');
