import type { EngineVoice, Speaker, Utterance } from '@/types/speech';

export type PhonePlatform = 'ios' | 'android';

const apple = (id: string, language: string): EngineVoice => ({
  id: `com.apple.${id}`,
  name: id.slice(id.lastIndexOf('.') + 1),
  language,
});
const google = (id: string, language: string): EngineVoice => ({ id, name: id, language });

export const PHONE_VOICES: Record<PhonePlatform, EngineVoice[]> = {
  ios: [
    apple('speech.synthesis.voice.Albert', 'en-US'),
    apple('eloquence.en-US.Grandpa', 'en-US'),
    apple('voice.compact.fr-FR.Thomas', 'fr-FR'),
    apple('voice.compact.en-GB.Daniel', 'en-GB'),
    apple('voice.compact.en-US.Samantha', 'en-US'),
    apple('voice.premium.en-US.Zoe', 'en-US'),
  ],
  android: [
    google('de-de-x-dea-local', 'de-DE'),
    google('en-us-x-tpf-local', 'en-US'),
    google('en-gb-x-gba-network', 'en-GB'),
    google('en-gb-x-gba-local', 'en-GB'),
    google('en-us-x-iob-network', 'en-US'),
    google('en-us-x-iob-local', 'en-US'),
  ],
};

/** A phone's speech engine, which a test moves on one callback at a time. */
export function createFakeSpeaker(platform: PhonePlatform) {
  const lateCallbacks: (() => void)[] = [];
  let started = false;

  function takeFirst() {
    const utterance = engine.queue.shift();
    if (!utterance) throw new Error('The engine has nothing to say');
    started = false;
    return utterance;
  }

  const engine = {
    voices: PHONE_VOICES[platform],
    /** What the engine has been given and has not finished. Only the first is ever heard. */
    queue: [] as Utterance[],
    start() {
      started = true;
      engine.queue[0].onStart();
    },
    finish: () => takeFirst().onDone(),
    /** The system, not the app, cancels the speech. */
    cancel: () => takeFirst().onStopped(),
    /** Only Android reports an error. */
    fail() {
      const { onError } = takeFirst();
      if (platform === 'android') onError();
    },
    /** The utterance ends with no callback. */
    drop: () => void takeFirst(),
    /** Sends what the engine still owes for utterances that the app stopped. */
    sendLateCallbacks: () => lateCallbacks.splice(0).forEach((callback) => callback()),
  };

  const speaker: Speaker = {
    locale: () => 'en-US',
    listVoices: async () => engine.voices,
    speak(utterance) {
      const hasVoice = engine.voices.some(({ id }) => id === utterance.voiceId);
      // Android uses another voice. iOS throws where JavaScript cannot see it.
      if (hasVoice || platform === 'android') engine.queue.push(utterance);
    },
    stop() {
      for (const { onStart, onDone, onStopped } of engine.queue.splice(0)) {
        // iOS may report a stop as "done", and says nothing of what it had not begun.
        if (platform === 'ios') lateCallbacks.push(...(started ? [onDone] : []));
        // On Android, a start or an end may already be on its way when the stop arrives.
        else lateCallbacks.push(started ? onDone : onStart, onStopped);
        started = false;
      }
    },
    isSpeaking: async () => engine.queue.length > 0,
  };

  return Object.assign(engine, speaker);
}
