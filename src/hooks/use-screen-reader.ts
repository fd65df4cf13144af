import { useEffect, useState } from 'react';

import { useFeatures } from '@/contexts/features-context';

export function useIsScreenReaderOn(): boolean {
  const { screenReader } = useFeatures();
  const [isOn, setIsOn] = useState(false);
  useEffect(() => screenReader.watch(setIsOn), [screenReader]);
  return isOn;
}
