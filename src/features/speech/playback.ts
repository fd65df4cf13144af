import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Phrase } from '@/domain/spoken-text';
import { logError } from '@/log';
import type { ReadingPosition } from '@/types/bible';
import type { AudioSession, SpeechProblem, SpeechState } from '@/types/speech';

import { createAudioFocus } from './audio-focus';
import type { Ending, Narrator, VoiceChoice } from './narrator';
import type { PendingPhrase, Script } from './script';
import type { SleepTimer } from './sleep-timer';

/** About two lines. The page hears of the voice's progress once a stretch, not once a word. */
const STRETCH_CHARACTERS = 60;

type Parts = {
  store: StoreApi<SpeechState>;
  script: Script;
  narrator: Narrator;
  sleepTimer: SleepTimer;
  audioSession: AudioSession;
};

type Playback = {
  play(position: ReadingPosition): void;
  pause(): void;
  resume(): void;
  stop(): void;
  move(step: (from: Phrase) => PendingPhrase): void;
  /** Goes back to the start of the current phrase, and says it again if playing. */
  rewindPhrase(): void;
  changeVoice(): void;
  reconcile(): Promise<void>;
};

export function createPlayback({
  store,
  script,
  narrator,
  sleepTimer,
  audioSession,
}: Parts): Playback {
  const focus = createAudioFocus(audioSession, store, {
    onPause: pause,
    onPlay: resume,
    onTick: narrator.checkDeadline,
  });
  // Pending, so that quick taps on Next add up even while a chapter is loading.
  let current: PendingPhrase;
  let voice: Promise<VoiceChoice>;
  // Goes up whenever reading moves or halts. Work that was begun in an earlier turn is dropped.
  let turn = 0;

  const status = (): SpeechState['status'] => store.getState().status;

  function prepareToSpeak(): void {
    voice = Promise.all([narrator.findVoice(), focus.take()]).then(([choice]) => choice);
  }

  function mark(phrase: Phrase): void {
    const { position } = phrase;
    current = Promise.resolve(phrase);
    script.loadAround(position);
    const marked = store.getState();
    if (!shallow(position, marked.position)) store.setState({ position, words: null });
    else if (marked.words) store.setState({ words: null });
  }

  function markWords({ isVerse, text }: Phrase, start: number): void {
    if (!isVerse || start < (store.getState().words?.end ?? 0)) return;
    store.setState({ words: { start, end: Math.min(start + STRETCH_CHARACTERS, text.length) } });
  }

  function fail(problem: SpeechProblem): void {
    store.setState({ status: 'paused', problem });
  }

  /** Begins a turn, and goes on with the phrase once it has loaded, unless another turn has begun. */
  function beginTurn(pending: PendingPhrase, onLoaded: (phrase: Phrase) => void): void {
    const thisTurn = ++turn;
    pending.then(
      (phrase) => {
        if (thisTurn !== turn) return;
        if (phrase) onLoaded(phrase);
        else stop();
      },
      (error: unknown) => {
        logError(error);
        if (thisTurn === turn) fail('textUnavailable');
      },
    );
  }

  async function say(phrase: Phrase): Promise<void> {
    const thisTurn = turn;
    const choice = await voice;
    if (thisTurn !== turn || status() !== 'playing') return;
    if ('problem' in choice) return fail(choice.problem);
    narrator.say(phrase.text, choice.voiceId, {
      onStart: () => mark(phrase),
      onWord: (offset) => markWords(phrase, offset),
      onEnd: (ending) => onEnded(phrase, ending),
    });
  }

  /** The listener's own move, which is marked at once. */
  function goTo(destination: PendingPhrase): void {
    narrator.hush();
    current = destination;
    beginTurn(destination, (phrase) => {
      mark(phrase);
      void say(phrase);
    });
  }

  /** The voice's own move, which is marked only when its speech starts. */
  function readOn(finished: Phrase): void {
    sleepTimer.countDown();
    beginTurn(script.nextPhrase(finished), (next) => {
      if (!sleepTimer.isDueBetween(finished.position, next.position)) return void say(next);
      mark(next);
      store.setState({ status: 'paused', sleep: null });
    });
  }

  function onEnded(phrase: Phrase, ending: Ending): void {
    // A phrase that a call cut short can be reported done before the call itself is reported.
    focus.check();
    if (status() !== 'playing') return;
    if (ending === 'done') return readOn(phrase);
    mark(phrase);
    if (ending === 'stopped') pause();
    else fail('engineFailed');
  }

  function move(step: (from: Phrase) => PendingPhrase): void {
    const { position } = store.getState();
    if (!position) return;
    // After a chapter failed to load, the marked verse is the last one known.
    const from = current.catch(() => script.startOf(position));
    goTo(from.then((phrase) => phrase && step(phrase)));
  }

  function rewindPhrase(): void {
    move(async (phrase) => phrase);
  }

  function pause(): void {
    if (status() !== 'playing') return;
    store.setState({ status: 'paused' });
    rewindPhrase();
  }

  function resume(): void {
    if (status() !== 'paused') return;
    store.setState({ status: 'playing', problem: null });
    prepareToSpeak();
    rewindPhrase();
  }

  function stop(): void {
    turn += 1;
    narrator.hush();
    store.setState(store.getInitialState(), true);
  }

  return {
    pause,
    resume,
    stop,
    move,
    rewindPhrase,
    play(position) {
      const wasPlaying = status() === 'playing';
      store.setState({ status: 'playing', position, words: null, problem: null });
      if (!wasPlaying) prepareToSpeak();
      goTo(script.startOf(position));
    },
    changeVoice() {
      prepareToSpeak();
      rewindPhrase();
    },
    async reconcile() {
      focus.check();
      if (await narrator.hasFallenSilent()) rewindPhrase();
    },
  };
}
