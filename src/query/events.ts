import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { createTimeoutFetch, unwrapResponse } from '@/api/client';
import type { Schemas, TradingMode } from '@/api/types';
import { getPhoneTimeZone } from '@/lib/format-time';
import { readStream } from '@/lib/read-stream';
import { useApi, useServices } from '@/services/services-context';

import { queryKeys } from './keys';

const TRANSFER_TIMEOUT_MS = 120_000;

type EventQuery = {
  filter: Schemas['EventFilter'];
  mode?: TradingMode;
  from?: string;
  to?: string;
};

export function useEventPages(query: EventQuery) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.events.list(query),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/events', { params: { query: { ...query, cursor } } })),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useEventDetail(eventId: number) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.events.detail(eventId),
    queryFn: () => unwrapResponse(api.GET('/events/{eventId}', { params: { path: { eventId } } })),
  });
}

/** Downloads the full history and opens the share sheet for it. */
export function useExportHistory(fileName: string) {
  const { api, files } = useServices();
  return useMutation({
    async mutationFn() {
      const stream = await unwrapResponse(
        api.GET('/events/export', {
          params: { query: { timeZone: getPhoneTimeZone() } },
          // On Android, arrayBuffer() resolves with a partial body when the connection drops.
          parseAs: 'stream',
          fetch: createTimeoutFetch(TRANSFER_TIMEOUT_MS),
        }),
      );
      if (!stream) throw new Error('GET /events/export returned no body.');
      await files.shareCsv(fileName, await readStream(stream));
    },
  });
}

export function useReportProblem(eventId: number, captureUri: string | null) {
  const { api, files } = useServices();
  return useMutation({
    async mutationFn(body: { message: string }) {
      const formData = new FormData();
      formData.append('message', body.message);
      if (captureUri) formData.append('screenshot', await files.readFile(captureUri));
      return unwrapResponse(
        api.POST('/events/{eventId}/problem-reports', {
          params: { path: { eventId } },
          body,
          bodySerializer: () => formData,
          fetch: createTimeoutFetch(TRANSFER_TIMEOUT_MS),
        }),
      );
    },
  });
}
