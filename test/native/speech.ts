// Mirrors expo-speech's SpeechModule (.kt and .swift).
import { Platform } from 'react-native';

import { PHONE_VOICES } from '../fake-speaker';

/** Events reach JavaScript after the call that caused them has returned. */
const send = (event: string, body) =>
  queueMicrotask(() => ExpoSpeech.emit(`Exponent.speaking${event}`, body));

/** The phone's speech engine, which a test moves on one step at a time. */
export const engine = {
  voices: [],
  isBroken: false,
  queue: [] as { id: string; text: string; voice: string; rate: number; started?: boolean }[],

  start() {
    engine.queue[0].started = true;
    send('Started', { id: engine.queue[0].id });
  },
  reachWord: (charIndex: number) =>
    send('WillSayNextString', { id: engine.queue[0].id, charIndex, charLength: 1 }),
  finish: () => send('Done', { id: engine.queue.shift().id }),
  /** The utterance ends with no event, as it can while the app is suspended. */
  drop: () => void engine.queue.shift(),
};

export const ExpoSpeech = Object.assign(new globalThis.expo.NativeModule(), {
  async getVoices() {
    if (engine.isBroken) throw new Error('Unable to get voices');
    return engine.voices.map(({ id, ...voice }) => ({ identifier: id, ...voice }));
  },
  async speak(id: string, text: string, options) {
    engine.queue.push({ ...options, id, text });
  },
  async stop() {
    // iOS says nothing of an utterance that it had not begun.
    for (const { id, started } of engine.queue.splice(0))
      if (started || Platform.OS === 'android') send('Stopped', { id });
  },
  isSpeaking: async () => engine.queue.length > 0,
});

beforeEach(() => {
  Object.assign(engine, { voices: PHONE_VOICES[Platform.OS], isBroken: false, queue: [] });
});
