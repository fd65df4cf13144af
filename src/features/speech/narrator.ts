import type { StoreApi } from 'zustand/vanilla';

import { chooseVoice, offeredVoices } from '@/domain/voices';
import { logError } from '@/log';
import type { Settings } from '@/types/settings';
import type { Speaker, SpeechProblem, Voice } from '@/types/speech';

/** Long enough for a cold engine to load a voice. */
const PATIENCE_MS = 8_000;
/** About three times what the slowest speed needs. */
const PATIENCE_MS_PER_CHARACTER = 250;

export type Ending = 'done' | 'stopped' | 'failed';
export type VoiceChoice = { voiceId: string } | { problem: SpeechProblem };

type Listener = { onStart(): void; onWord(offset: number): void; onEnd(ending: Ending): void };
type Attempt = Listener & { started: boolean };

/** Makes the engine dependable: one utterance at a time, which ends once, unless it is hushed. */
export type Narrator = {
  listVoices(): Promise<Voice[]>;
  findVoice(): Promise<VoiceChoice>;
  say(text: string, voiceId: string, listener: Listener): void;
  hush(): void;
  /** Does the deadline timer's work, for when Android has stopped timers in the background. */
  checkDeadline(): void;
  /** Whether the engine has dropped an utterance without saying so. */
  hasFallenSilent(): Promise<boolean>;
};

export function createNarrator(speaker: Speaker, settings: StoreApi<Settings>): Narrator {
  let current: Attempt | undefined;
  let deadline = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function forget(): void {
    current = undefined;
    clearTimeout(timer);
  }

  function hush(): void {
    if (!current) return;
    forget();
    speaker.stop();
  }

  function end(attempt: Attempt, ending: Ending): void {
    if (attempt !== current) return;
    // One that failed may still be in the engine's queue.
    if (ending === 'failed') hush();
    else forget();
    attempt.onEnd(ending);
  }

  function failAfter(attempt: Attempt, ms: number): void {
    clearTimeout(timer);
    deadline = performance.now() + ms;
    timer = setTimeout(() => end(attempt, 'failed'), ms);
  }

  function listVoices(): Promise<Voice[]> {
    return new Promise((resolve, reject) => {
      const limit = setTimeout(() => reject(new Error('The engine did not start')), PATIENCE_MS);
      speaker
        .listVoices()
        .then((voices) => resolve(offeredVoices(voices, speaker.locale())))
        .catch(reject)
        .finally(() => clearTimeout(limit));
    });
  }

  return {
    listVoices,
    hush,
    async findVoice() {
      try {
        const voice = chooseVoice(await listVoices(), settings.getState().voiceId);
        return voice ? { voiceId: voice.id } : { problem: 'noVoice' };
      } catch (error) {
        logError(error);
        return { problem: 'engineFailed' };
      }
    },
    say(text, voiceId, listener) {
      const attempt = { ...listener, started: false };
      current = attempt;
      failAfter(attempt, PATIENCE_MS);
      speaker.speak({
        text,
        voiceId,
        rate: settings.getState().speechRate,
        onStart() {
          if (attempt !== current) return;
          attempt.started = true;
          failAfter(attempt, PATIENCE_MS + text.length * PATIENCE_MS_PER_CHARACTER);
          attempt.onStart();
        },
        onWord(offset) {
          if (attempt === current) attempt.onWord(offset);
        },
        // Trusting a "done" with no start would race through the Bible in silence.
        onDone: () => end(attempt, attempt.started ? 'done' : 'failed'),
        onStopped: () => end(attempt, 'stopped'),
        onError: () => end(attempt, 'failed'),
      });
    },
    checkDeadline() {
      if (current && performance.now() >= deadline) end(current, 'failed');
    },
    async hasFallenSilent() {
      const attempt = current;
      if (!attempt?.started) return false;
      const speaking = await speaker.isSpeaking().catch(logError);
      return !speaking && attempt === current;
    },
  };
}
