import { useStore } from 'zustand';

import { useFeatures } from '@/contexts/features-context';
import type { Settings } from '@/types/settings';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useFeatures().settings, (settings) => settings[name]);
}
