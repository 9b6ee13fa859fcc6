import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApi } from '@/services/services-context';

import { queryKeys } from './keys';

export type TrackRecord = Schemas['TrackRecord'];

export function useTrackRecord() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.trackRecord,
    queryFn: () => unwrapResponse(api.GET('/track-record')),
  });
}
