import {
  keepPreviousData,
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from '@/api/client';
import type { Schemas, TradingMode } from '@/api/types';
import { useApi } from '@/services/services-context';

import { queryKeys } from './keys';

export type PositionList = Schemas['PositionList'];
export type PositionListItem = Schemas['PositionListItem'];
export type PositionDetail = Schemas['PositionDetail'];
export type Position = PositionListItem | PositionDetail;
export type ChartRange = Schemas['PositionChartRange'];

type PositionParams = { path: { positionId: string } };

// A stop is confirmed again about this often, with no socket event unless it has changed.
const POSITION_REFETCH_INTERVAL_MS = 30_000;
const HISTORY_REFETCH_INTERVAL_MS = 60_000;

/** `mode` defaults to the active one. */
export function usePositions(mode?: TradingMode) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.positions.list(mode),
    queryFn: () => unwrapResponse(api.GET('/positions', { params: { query: { mode } } })),
    refetchInterval: POSITION_REFETCH_INTERVAL_MS,
  });
}

/** Assembles a position from the data of the tabs, so that it opens at once and while offline. */
function findCachedPosition(
  queryClient: QueryClient,
  positionId: string,
): PositionDetail | undefined {
  const list = queryClient.getQueryData<PositionList>(queryKeys.positions.list());
  const feed = queryClient.getQueryData<Schemas['SignalFeed']>(queryKeys.signals.list);
  const user = queryClient.getQueryData<Schemas['UserRecord']>(queryKeys.me);
  const position = list?.positions.find(({ id }) => id === positionId);
  if (!position || !feed || !user) return undefined;
  return { ...position, market: feed.market, canTrail: user.capabilities.trailing };
}

export function usePosition(positionId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.positions.detail(positionId),
    queryFn: () =>
      unwrapResponse(api.GET('/positions/{positionId}', { params: { path: { positionId } } })),
    refetchInterval: POSITION_REFETCH_INTERVAL_MS,
    staleTime: 0,
    initialData: () => findCachedPosition(queryClient, positionId),
    initialDataUpdatedAt: () =>
      queryClient.getQueryState(queryKeys.positions.list())?.dataUpdatedAt,
  });
}

export function usePriceHistory(positionId: string, range: ChartRange) {
  const api = useApi();
  const params = { path: { positionId }, query: { range } };
  return useQuery({
    queryKey: queryKeys.priceHistory(positionId, range),
    queryFn: () => unwrapResponse(api.GET('/positions/{positionId}/price-history', { params })),
    refetchInterval: HISTORY_REFETCH_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
}

function usePositionMutation<Body = void>(
  positionId: string,
  sendRequest: (api: ApiClient, params: PositionParams, body: Body) => Promise<PositionDetail>,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Body) => sendRequest(api, { path: { positionId } }, body),
    onSuccess(position) {
      queryClient.setQueryData(queryKeys.positions.detail(positionId), position);
    },
    // A request that timed out may still have been stored.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.positions.all }),
  });
}

export function useUpdatePosition(positionId: string) {
  return usePositionMutation(positionId, (api, params, body: Schemas['PositionUpdate']) =>
    unwrapResponse(api.PATCH('/positions/{positionId}', { params, body })),
  );
}

export function useRaiseStop(positionId: string) {
  return usePositionMutation(positionId, (api, params, body: { stopPrice: string }) =>
    unwrapResponse(api.PUT('/positions/{positionId}/stop', { params, body })),
  );
}

export function useClosePosition(positionId: string) {
  return usePositionMutation(positionId, (api, params) =>
    unwrapResponse(api.POST('/positions/{positionId}/close', { params })),
  );
}

export function useCancelClose(positionId: string) {
  return usePositionMutation(positionId, (api, params) =>
    unwrapResponse(api.DELETE('/positions/{positionId}/close', { params })),
  );
}

export function useReleasePosition(positionId: string) {
  return usePositionMutation(positionId, (api, params) =>
    unwrapResponse(api.POST('/positions/{positionId}/release', { params })),
  );
}
