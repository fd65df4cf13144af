import type { StoreApi } from 'zustand/vanilla';

import { openEachOnce } from '@/db/open-once';
import { type SavedValue, savedValue } from '@/db/saved-value';
import { type Bible, createBible } from '@/features/bible';
import { type Listening, createListening } from '@/features/listening';
import { type Notes, createNotes } from '@/features/notes';
import { type Reading, loadReading } from '@/features/reading';
import { type Scan, createScan } from '@/features/scan';
import { type Search, createSearch } from '@/features/search';
import { loadSettings } from '@/features/settings';
import { type Speech, createSpeech } from '@/features/speech';
import { type Study, createStudy } from '@/features/study';
import { type Unlock, createUnlock } from '@/features/unlock';
import { type Words, createWords } from '@/features/words';
import type { Analytics } from '@/types/analytics';
import type { Services } from '@/types/services';
import type { Settings } from '@/types/settings';

export type Features = Pick<Services, 'analytics' | 'camera' | 'screenReader' | 'shareText'> & {
  settings: StoreApi<Settings>;
  bible: Bible;
  reading: Reading;
  search: Search;
  scan: Scan;
  speech: Speech;
  listening: Listening;
  notes: Notes;
  study: Study;
  words: Words;
  unlock: Unlock;
};

/** Restores the settings and the reader's place, and joins the features to their services. */
export async function launch(services: Services, onSaveFailed: () => void): Promise<Features> {
  const saved = (key: string): SavedValue => savedValue(services.preferences, key, onSaveFailed);
  const settings = await loadSettings(saved('settings'));
  const analytics: Analytics = {
    track(event) {
      if (settings.getState().analyticsEnabled) services.analytics.track(event);
    },
  };
  const openContent = openEachOnce(services.openContent);
  const bible = createBible(openContent);
  const reading = await loadReading({ saved: saved('position'), settings, analytics });
  const speech = createSpeech({ ...services, bible, settings, analytics });
  const unlock = createUnlock(services.purchases, saved('purchase'));
  void unlock.check();
  const notes = createNotes({ ...services, bible, now: () => new Date() });
  void notes.adoptDrafts();

  return {
    analytics,
    camera: services.camera,
    screenReader: services.screenReader,
    shareText: services.shareText,
    settings,
    bible,
    reading,
    search: createSearch(openContent, bible),
    scan: createScan({ openContent, analytics }),
    speech,
    listening: createListening(reading, speech, unlock),
    notes,
    study: createStudy(openContent, bible),
    words: createWords({ openContent, bible }),
    unlock,
  };
}
