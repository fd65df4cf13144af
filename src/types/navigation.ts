import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ChapterRef, Passage } from './bible';
import type { Note } from './notes';
import type { Memory } from './study';
import type { WordView } from './words';

export type StudyRoutes = {
  StudyHome: undefined;
  /** The picker hands on its text, and the time, which tells one search from the next. */
  Search: { text: string; askedAt: number } | undefined;
  CommentaryBooks: undefined;
  CommentaryBook: { book: number; part?: 'introduction' | 'chapters'; memory?: Memory };
  CommentaryChapter: ChapterRef & { memory?: Memory };
  Dictionary: { word?: WordView } | undefined;
};

export type TabRoutes = {
  /** `link` is the path of a link that opened the app. */
  Read: { link?: string } | undefined;
  Scan: undefined;
  Study: NavigatorScreenParams<StudyRoutes> | undefined;
  Today: undefined;
  Notes: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Picker: undefined;
  Settings: undefined;
  About: undefined;
  Privacy: undefined;
  Map: { id: number; memory?: Memory };
  /** The verses of a new note, or a note to edit. */
  NoteEditor: Passage | Note;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
