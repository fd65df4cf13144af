// Mirrors expo-keep-awake's ExpoKeepAwakeManager.kt and KeepAwakeModule.swift.
const tags = new Set<string>();

export const isScreenKeptAwake = () => tags.size > 0;

export const ExpoKeepAwake = {
  activate: async (tag: string) => void tags.add(tag),
  deactivate: async (tag: string) => void tags.delete(tag),
};

beforeEach(() => tags.clear());
