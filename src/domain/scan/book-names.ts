import { bcv_parser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as german from 'bible-passage-reference-parser/esm/lang/de.js';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';
import * as spanish from 'bible-passage-reference-parser/esm/lang/es.js';
import * as french from 'bible-passage-reference-parser/esm/lang/fr.js';

import { BOOKS } from '@/constants/books';
import type { Book } from '@/types/bible';

// The parsers know the Apocrypha ("a") so that none of its names passes for one of our books.
const PARSERS = [english, spanish, french, german].map((language) =>
  new bcv_parser(language).set_options({ testaments: 'ona', book_alone_strategy: 'first_chapter' }),
);

/** Headers spell names out and margins abbreviate them, so other names this short are refused. */
const SHORT_NAMES =
  /^(acts|agee|amos|e[sz]ra|hiob|i?job|jean|joel|john|jona|juan|jude|luc|luke|mar[ck]|mose|osee|rois|ruth?|tit[eo])$/;
const ORDINAL = /^(\d ?|(i{1,3}|first|second|third) )/;

function osisNamed(name: string): string | undefined {
  for (const parser of PARSERS) {
    const [found] = parser.parse(name).osis_and_indices();
    if (found?.indices[0] === 0 && found.indices[1] === name.length)
      return found.osis.split('.')[0];
  }
  return undefined;
}

/** The book with this whole name, given in lower case, in English, Spanish, French or German. */
export function bookNamed(printed: string): Book | undefined {
  const name = printed.replace(/[. ]+/g, ' ').replace(/^(the|s) /, '');
  const title = name.replace(ORDINAL, '');
  if (title.length < 5 && !SHORT_NAMES.test(title)) return undefined;

  const osis = osisNamed(name);
  // The parser takes a bare "Kings" for 1 Kings, but the number may only have been misread.
  if (osis?.startsWith('1') && title === name) return undefined;
  return BOOKS.find((book) => book.osis === osis);
}
