import type { Preferences } from '@/types/preferences';

export function memoryPreferences(saved = new Map<string, string>()): Preferences {
  return {
    getAllKeys: async () => [...saved.keys()],
    getItem: async (key) => saved.get(key) ?? null,
    setItem: async (key, value) => void saved.set(key, value),
    removeItem: async (key) => void saved.delete(key),
  };
}
