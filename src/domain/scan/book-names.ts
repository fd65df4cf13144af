import { bcv_parser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as allButTurkish from 'bible-passage-reference-parser/esm/lang/full.js';
import * as turkish from 'bible-passage-reference-parser/esm/lang/tr.js';

import { BOOKS } from '@/constants/books';
import type { Book } from '@/types/bible';

import { foldText } from '../fold-text';

// The parsers know the Apocrypha ("a") so that none of its names passes for one of our books.
const PARSERS = [allButTurkish, turkish].map((language) =>
  new bcv_parser(language).set_options({ testaments: 'ona', book_alone_strategy: 'first_chapter' }),
);

/** Headers spell names out and margins abbreviate them, so other short names are refused. */
const MIN_NAME_LENGTH = 5;
const SHORT_NAMES = new Set(
  `acts agee ageu amos atos atti awit ayub esra eyup ezra gawa gióp hari hiob iago ijob ioan iob
  ioel iona iov iuda ivan jan jana jean jó joao job jobi joel john jona juan juda jude judy lik
  luc luca luka luke mác marc mark mica mika mose naum osee pedr re regi reis rois roma rut ruta
  rute ruth ruut tit tite tito titu vua yesu yoel yona yuda`.split(/\s+/),
);
const ORDINAL = /^(\d ?|(i{1,3}|first|second|third) )/;
const TITLE = /^(the|s|saint|san|s[aã]o) /;

function osisNamed(name: string): string | undefined {
  const bare = name.replace(ORDINAL, '');
  if (bare.length < MIN_NAME_LENGTH && !SHORT_NAMES.has(bare)) return undefined;

  for (const parser of PARSERS) {
    const [found] = parser.parse(name).osis_and_indices();
    if (found?.indices[0] !== 0 || found.indices[1] !== name.length) continue;
    // The parser takes a bare "Kings" for 1 Kings, and the Italian for it, "Re", for Revelation.
    // The number may only have been misread.
    const lacksNumber = bare === name && (found.osis.startsWith('1') || name === 're');
    return lacksNumber ? undefined : found.osis.split('.')[0];
  }
  return undefined;
}

function closedUp(name: string): string {
  const ordinal = ORDINAL.exec(name)?.[0] ?? '';
  return ordinal + name.slice(ordinal.length).replace(/[ '’-]/g, '');
}

/** The book with this whole name, given in lower case. Accents and spaces may have been misread. */
export function bookNamed(printed: string): Book | undefined {
  const name = printed.replace(/[., ]+/g, ' ').replace(TITLE, '');
  const spellings = new Set([name, foldText(name), closedUp(name)]);
  const osis = [...spellings].map(osisNamed).find(Boolean);
  return BOOKS.find((book) => book.osis === osis);
}
