import { offeredVoices } from '@/domain/voices';
import type { Speaker } from '@/types/speech';

/** A browser with no voices may never announce its list. */
const VOICES_WAIT_MS = 500;

/** The others would send the text to the browser's maker. */
function localVoices(): SpeechSynthesisVoice[] {
  return speechSynthesis.getVoices().filter(({ localService }) => localService);
}

/** Chrome's URI is the voice's name, and a name that is also the id is taken for no name. */
function idOf({ voiceURI }: SpeechSynthesisVoice): string {
  return `browser:${voiceURI}`;
}

function voicesLoaded(): Promise<unknown> {
  return new Promise((resolve) => {
    speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
    setTimeout(resolve, VOICES_WAIT_MS);
  });
}

const browserSpeaker: Speaker = {
  locale: () => navigator.language,
  async listVoices() {
    if (speechSynthesis.getVoices().length === 0) await voicesLoaded();
    return localVoices().map((voice) => ({
      id: idOf(voice),
      name: voice.name,
      language: voice.lang,
    }));
  },
  speak({ text, voiceId, rate, onStart, onWord, onDone, onStopped, onError }) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = localVoices().find((voice) => idOf(voice) === voiceId) ?? null;
    if (!utterance.voice) return onError();
    utterance.rate = rate;
    utterance.onstart = onStart;
    utterance.onboundary = ({ charIndex }) => onWord(charIndex);
    utterance.onend = onDone;
    utterance.onerror = ({ error }) =>
      error === 'canceled' || error === 'interrupted' ? onStopped() : onError();
    speechSynthesis.speak(utterance);
  },
  stop: () => speechSynthesis.cancel(),
  isSpeaking: async () => speechSynthesis.speaking,
};

/** The browser's own speech, or nothing if it has no voice that the app would offer. */
export async function findBrowserSpeaker(): Promise<Speaker | undefined> {
  const voices = offeredVoices(await browserSpeaker.listVoices(), browserSpeaker.locale());
  return voices.length > 0 ? browserSpeaker : undefined;
}
