import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Phrase } from '@/domain/spoken-text';
import type { ReadingPosition } from '@/types/bible';
import type { AudioSession, SpeechProblem, SpeechState } from '@/types/speech';

import { createAudioFocus } from './audio-focus';
import type { Ending, Narrator, VoiceChoice } from './narrator';
import type { Place, Script } from './script';

type Playback = {
  play(position: ReadingPosition): void;
  pause(): void;
  resume(): void;
  stop(): void;
  move(step: (from: Phrase) => Place): void;
  /** Goes back to the start of the current phrase, and says it again if playing. */
  rewindPhrase(): void;
  changeVoice(): void;
  reconcile(): Promise<void>;
};

export function createPlayback(
  store: StoreApi<SpeechState>,
  script: Script,
  narrator: Narrator,
  audioSession: AudioSession,
): Playback {
  const focus = createAudioFocus(audioSession, store, {
    onPause: pause,
    onPlay: resume,
    onTick: narrator.checkDeadline,
  });
  // The marked phrase. A promise, so that quick taps add up even while a chapter is loading.
  let place: Place;
  let voice: Promise<VoiceChoice>;
  // Goes up whenever reading moves or halts. Work that was begun in an earlier turn is dropped.
  let turn = 0;

  const status = (): SpeechState['status'] => store.getState().status;

  function prepareToSpeak(): void {
    voice = Promise.all([narrator.findVoice(), focus.take()]).then(([choice]) => choice);
  }

  function mark(phrase: Phrase): void {
    const { position } = phrase;
    place = Promise.resolve(phrase);
    script.loadAround(position);
    if (!shallow(position, store.getState().position)) store.setState({ position });
  }

  function fail(problem: SpeechProblem): void {
    store.setState({ status: 'paused', problem });
  }

  async function read(upcoming: Place): Promise<void> {
    const thisTurn = ++turn;
    const phrase = await upcoming.catch(() => 'unavailable' as const);
    if (thisTurn !== turn) return;
    if (phrase === 'unavailable') return fail('textUnavailable');
    if (!phrase) return stop();
    // A tap moves the mark at once. Otherwise it waits for the speech to start.
    if (upcoming === place) mark(phrase);

    const choice = await voice;
    if (thisTurn !== turn || status() !== 'playing') return;
    if ('problem' in choice) return fail(choice.problem);
    narrator.say(phrase.text, choice.voiceId, {
      onStart: () => mark(phrase),
      onEnd: (ending) => carryOn(phrase, ending),
    });
  }

  function carryOn(phrase: Phrase, ending: Ending): void {
    // A phrase that a call cut short can be reported done before the call itself is reported.
    focus.check();
    if (status() !== 'playing') return;
    if (ending === 'done') return void read(script.nextPhrase(phrase));
    mark(phrase);
    if (ending === 'stopped') pause();
    else fail('engineFailed');
  }

  function goTo(destination: Place): void {
    narrator.hush();
    place = destination;
    void read(place);
  }

  function move(step: (from: Phrase) => Place): void {
    const { position } = store.getState();
    if (!position) return;
    // After a chapter failed to load, the marked verse is the last place known.
    const from = place.catch(() => script.startOf(position));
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
    prepareToSpeak();
    store.setState({ status: 'playing', problem: null });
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
      if (status() !== 'playing') prepareToSpeak();
      goTo(script.startOf(position));
      store.setState({ status: 'playing', position, problem: null });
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
