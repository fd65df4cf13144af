import type { Speaker } from '@/types/speech';

/** About 180 words a minute. */
const MS_PER_CHARACTER = 60;

/** Says nothing, for as long as a voice would take. For browsers that have no voices. */
export function createSilentSpeaker(msPerCharacter = MS_PER_CHARACTER): Speaker {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    locale: () => 'en-GB',
    listVoices: async () => [{ id: 'silent', name: 'Silent preview', language: 'en-GB' }],
    speak({ text, rate, onStart, onDone }) {
      const duration = (text.length * msPerCharacter) / rate;
      timer = setTimeout(() => {
        stop();
        onDone();
      }, duration);
      onStart();
    },
    stop,
    isSpeaking: async () => timer !== undefined,
  };
}
