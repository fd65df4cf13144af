import { useEffect, useState } from 'react';

import { useFeatures } from '@/contexts/features-context';
import type { CameraPermission } from '@/types/camera';

import { useIsForeground } from './use-is-foreground';

export function useCameraPermission(): {
  permission: CameraPermission | undefined;
  request(): Promise<void>;
} {
  const { camera } = useFeatures();
  const isForeground = useIsForeground();
  const [reported, setReported] = useState<CameraPermission>();
  const [hasRefused, setHasRefused] = useState(false);

  // The user may have changed it in the phone's settings.
  useEffect(() => {
    if (isForeground) void camera.getPermission().then(setReported);
  }, [camera, isForeground]);

  return {
    // After a first refusal, Android still reports that it may be asked.
    permission: hasRefused && reported === 'askable' ? 'denied' : reported,
    async request() {
      if (await camera.requestPermission()) setReported('granted');
      else setHasRefused(true);
    },
  };
}
