import { logError } from '@/log';
import type { Preferences } from '@/types/preferences';

/** One JSON object in the phone's preferences. */
export type SavedValue = {
  /** An empty object stands for a value that is missing or unreadable. */
  load(): Promise<object>;
  save(value: object): void;
};

export function savedValue(
  preferences: Preferences,
  key: string,
  onSaveFailed: () => void,
): SavedValue {
  return {
    async load() {
      try {
        return { ...JSON.parse((await preferences.getItem(key)) ?? '{}') };
      } catch (error) {
        logError(error);
        return {};
      }
    },
    save(value) {
      preferences.setItem(key, JSON.stringify(value)).catch((error: unknown) => {
        logError(error);
        onSaveFailed();
      });
    },
  };
}
