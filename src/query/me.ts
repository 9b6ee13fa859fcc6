import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { useApi } from '@/services/services-context';

import { queryKeys } from './keys';

export function useMe() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.me, queryFn: () => unwrapResponse(api.GET('/me')) });
}
