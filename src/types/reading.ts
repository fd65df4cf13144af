import type { Passage, TranslationId } from './bible';
import type { RootRoutes } from './navigation';
import type { Memory } from './study';
import type { WordView } from './words';

export type StudyTab = 'commentary' | 'compare' | 'related' | 'words';

export type StudyView = {
  kind: 'study';
  passage: Passage;
  tab: StudyTab;
  isFull?: boolean;
  /** The book's introduction stands in for the commentary. */
  showsIntroduction?: boolean;
  /** Word Study is open over the sheet. */
  word?: WordView;
  memory?: Memory;
};

/** What is open over the page. A sheet's `passage` is the selection. */
export type ReadSheet =
  | { kind: 'verse'; passage: Passage }
  | StudyView
  | ({ kind: 'word' } & WordView)
  | { kind: 'translation' }
  | { kind: 'lockedListening' };

/** A screen, as the arguments that navigate to it. */
export type Route = {
  [Name in keyof RootRoutes]: [name: Name, params: RootRoutes[Name]];
}[keyof RootRoutes];

/** What was being studied before a jump. "Back to" names it, and reopens its sheet or screen. */
export type Origin = { label: string; sheet?: ReadSheet; route?: Route };

export type JumpOptions = {
  /** Without one, the translation stays. */
  translationId?: TranslationId;
  /** Opens the study sheet on the passage. */
  studyTab?: StudyTab;
  origin?: Origin;
  /** The reader means to read there, as after Scan or a link, so the next jump leads back to it. */
  isToStay?: boolean;
};
