import type { ReadingPosition, Span } from './bible';
import type { SpeechRate } from './settings';

export type SpeechProblem = 'noVoice' | 'engineFailed' | 'textUnavailable';

export type SleepChoice = 'endOfChapter' | number;

/** A sleep timer that is running. A number of minutes counts down as each verse ends. */
export type Sleep = { choice: 'endOfChapter' } | { choice: number; minutesLeft: number };

export type SpeechState = {
  status: 'stopped' | 'playing' | 'paused';
  /** The verse to mark. Nothing while stopped. */
  position: ReadingPosition | null;
  /** Roughly which characters of the verse are being said, if the engine reports that. */
  words: Span | null;
  /** Why reading paused by itself. Playing again or stopping clears it. */
  problem: SpeechProblem | null;
  sleep: Sleep | null;
};

/** A voice as the engine lists it. `language` is a tag such as "en-GB". */
export type EngineVoice = { id: string; name: string; language: string };

/** A voice that the reader may choose. */
export type Voice = {
  id: string;
  /** Nothing where the engine has only an identifier, as on Android. */
  name: string | null;
  /** A country code such as "GB", if the voice has one. */
  region: string | null;
  /** Counts from 1 within the region, to tell nameless voices apart. */
  number: number;
};

/** Any of the callbacks may come late, or never. */
export type Utterance = {
  text: string;
  voiceId: string;
  rate: SpeechRate;
  onStart: () => void;
  /** Comes before each word, except from some Android engines. */
  onWord: (offset: number) => void;
  onDone: () => void;
  onStopped: () => void;
  onError: () => void;
};

/** The device's speech engine. It has no pause, because Android's has none. */
export type Speaker = {
  /** The device's own language tag. */
  locale(): string;
  listVoices(): Promise<EngineVoice[]>;
  /** Queues behind whatever is being said. */
  speak(utterance: Utterance): void;
  stop(): void;
  isSpeaking(): Promise<boolean>;
};

export type TrackState = 'loading' | 'playing' | 'paused';
export type NowPlaying = { title: string; artist: string };

/**
 * A silent track that plays beside the speech. It keeps the app running with the screen locked,
 * and calls and the lock screen's buttons show only as changes to its state.
 */
export type AudioSession = {
  /** Comes before each `play`. Reports arrive after a change, and regularly during play. */
  prepare(onReport: (state: TrackState) => void): Promise<void>;
  play(): void;
  pause(): void;
  /** The state now, which a report may lag behind. */
  state(): TrackState;
  showOnLockScreen(nowPlaying: NowPlaying): void;
  /** Gives the sound back to other apps. */
  release(): void;
};
