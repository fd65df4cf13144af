import { createContext, use } from 'react';

import type { Features } from '@/features/launch';

export const FeaturesContext = createContext<Features | null>(null);

export function useFeatures(): Features {
  const features = use(FeaturesContext);
  if (!features) throw new Error('useFeatures is called outside the app.');
  return features;
}
