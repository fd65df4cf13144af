import { BIBLE_RECIPE } from './bible-database';
import { buildIfOutOfDate } from './recipe';

for (const recipe of [BIBLE_RECIPE]) buildIfOutOfDate(recipe);
console.log('Content is up to date.');
