import type { Speaker } from '@/types/speech';

/** About 180 words a minute. */
const MS_PER_CHARACTER = 60;

/** Says nothing, for as long as a voice would take. For browsers that have no voices. */
export function createSilentSpeaker(msPerCharacter = MS_PER_CHARACTER): Speaker {
  const timers: ReturnType<typeof setTimeout>[] = [];

  function stop(): void {
    timers.splice(0).forEach(clearTimeout);
  }

  return {
    locale: () => 'en-GB',
    listVoices: async () => [{ id: 'silent', name: 'Silent preview', language: 'en-GB' }],
    speak({ text, rate, onStart, onWord, onDone }) {
      function atOffset(offset: number, report: () => void): void {
        timers.push(setTimeout(report, (offset * msPerCharacter) / rate));
      }
      for (const { index } of text.matchAll(/\S+/g)) atOffset(index, () => onWord(index));
      atOffset(text.length, () => {
        stop();
        onDone();
      });
      onStart();
    },
    stop,
    isSpeaking: async () => timers.length > 0,
  };
}
