import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApi } from '@/services/services-context';

import { queryKeys } from './keys';

export type ActivityKind = Schemas['ActivityRequest']['kind'];

export function useDailyTasks() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.activity.dailyTasks,
    queryFn: () => unwrapResponse(api.GET('/daily-tasks')),
  });
}

export function useSeason() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.activity.season,
    queryFn: () => unwrapResponse(api.GET('/season')),
  });
}

export function useLeaderboard() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.activity.leaderboard,
    queryFn: () => unwrapResponse(api.GET('/leaderboard')),
  });
}

export function useDaySummary({ enabled } = { enabled: true }) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.activity.daySummary,
    queryFn: () => unwrapResponse(api.GET('/day-summary')),
    enabled,
  });
}

export function useReportActivity() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (kind: ActivityKind) => unwrapResponse(api.POST('/activity', { body: { kind } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.activity.all }),
  });
}
