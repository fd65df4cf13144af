import { useQuery } from '@tanstack/react-query';

import { useFeatures } from '@/contexts/features-context';

/** `null` when the phone has no camera, and `undefined` until that is known. */
export function useCameraDevice(): { hasTorch: boolean } | null | undefined {
  const { camera } = useFeatures();
  return useQuery({ queryKey: ['camera'], queryFn: () => camera.find() }).data;
}
