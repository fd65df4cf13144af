import type { Analytics } from './analytics';
import type { Camera } from './camera';
import type { OpenContent, UserConnection } from './database';
import type { NoteFiles } from './files';
import type { Preferences } from './preferences';
import type { Purchases } from './purchases';
import type { ScreenReader } from './screen-reader';
import type { AudioSession, Speaker } from './speech';

/** All that differs between the phone, the preview and the tests. An entry point hands it to the app. */
export type Services = {
  openContent: OpenContent;
  openUserDatabase: () => Promise<UserConnection>;
  preferences: Preferences;
  files: NoteFiles;
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<unknown>;
  newId: () => string;
  camera: Camera;
  speaker: Speaker;
  audioSession: AudioSession;
  screenReader: ScreenReader;
  analytics: Analytics;
  purchases: Purchases;
};
