import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ChapterRef } from './bible';
import type { NoteDraft } from './notes';

export type StudyRoutes = {
  StudyHome: undefined;
  Search: { text: string } | undefined;
  CommentaryBooks: undefined;
  CommentaryBook: { book: number };
  CommentaryChapter: ChapterRef;
  Dictionary: undefined;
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
  Map: { id: number };
  /** The note as it was last saved. A new one has no id or text. */
  NoteEditor: NoteDraft & { id?: string };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
