import about from './about.json';
import commentary from './commentary.json';
import common from './common.json';
import crash from './crash.json';
import dictionary from './dictionary.json';
import failure from './failure.json';
import footnotes from './footnotes.json';
import maps from './maps.json';
import notes from './notes.json';
import picker from './picker.json';
import privacy from './privacy.json';
import read from './read.json';
import scan from './scan.json';
import search from './search.json';
import settings from './settings.json';
import speech from './speech.json';
import study from './study.json';
import tabs from './tabs.json';
import testaments from './testaments.json';
import today from './today.json';
import transfer from './transfer.json';
import translations from './translations.json';
import unlock from './unlock.json';
import words from './words.json';

export const en = {
  common,
  tabs,
  testaments,
  failure,
  crash,
  privacy,
  read,
  translations,
  picker,
  search,
  scan,
  speech,
  commentary,
  dictionary,
  words,
  footnotes,
  maps,
  today,
  notes,
  transfer,
  settings,
  unlock,
  about,
  study,
};
