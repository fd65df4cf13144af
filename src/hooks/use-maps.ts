import { type UseQueryResult, useQuery } from '@tanstack/react-query';

import { useFeatures } from '@/contexts/features-context';
import type { MapItem } from '@/types/study';

export function useMaps(): UseQueryResult<MapItem[]> {
  const { study } = useFeatures();
  return useQuery({ queryKey: ['maps'], queryFn: () => study.loadMaps() });
}
