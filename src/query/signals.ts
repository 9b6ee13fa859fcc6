import {
  keepPreviousData,
  type QueryClient,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { createTimeoutFetch, unwrapResponse } from '@/api/client';
import { isOutcomeUnknown } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { useApi } from '@/services/services-context';

import { queryKeys } from './keys';

export type Signal = Schemas['SignalResponse'];
export type SignalFeed = Schemas['SignalFeed'];
export type Decision = 'approve' | 'skip';
/** An approval buys `signal.qty` shares: the quantity that was on screen. */
export type DecisionRequest = { signal: Signal; decision: Decision; liveConfirmed: boolean };
export type DecisionOutcome = Schemas['SignalOutcome'] & Partial<Pick<Signal, 'orderStatus'>>;

type DecisionCallbacks = {
  onSuccess: (outcome: DecisionOutcome, request: DecisionRequest) => void;
  onError: (error: Error, request: DecisionRequest) => void;
};

const DECISION_MUTATION_KEY = ['signal-decision'];
// The server may still send the order 10 s after the request began, and then awaits the brokerage.
const APPROVAL_TIMEOUT_MS = 25_000;
// The last scan time and the market status change without a socket event.
const FEED_REFETCH_INTERVAL_MS = 60_000;

export function useSignalFeed() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.signals.list,
    queryFn: () => unwrapResponse(api.GET('/signals')),
    refetchInterval: FEED_REFETCH_INTERVAL_MS,
  });
}

function useSignalQueryOptions(signalId: string, qty?: number) {
  const api = useApi();
  return {
    queryKey: queryKeys.signals.detail(signalId, qty),
    queryFn: () =>
      unwrapResponse(
        api.GET('/signals/{signalId}', { params: { path: { signalId }, query: { qty } } }),
      ),
    staleTime: 0,
  };
}

/** Starts from the feed's copy of the signal, so that it opens at once and while offline. */
export function useSignal(signalId: string) {
  const feedState = useQueryClient().getQueryState<SignalFeed>(queryKeys.signals.list);
  return useQuery({
    ...useSignalQueryOptions(signalId),
    initialData: () => feedState?.data?.signals.find(({ id }) => id === signalId),
    initialDataUpdatedAt: feedState?.dataUpdatedAt,
  });
}

/** The signal with its figures recomputed for `qty` shares. Idle unless `qty` is a reduction. */
export function useReducedSignal(signal: Signal, qty: number) {
  return useQuery({
    ...useSignalQueryOptions(signal.id, qty),
    enabled: qty < signal.qty,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

async function storeOutcome(queryClient: QueryClient, signal: Signal, outcome: DecisionOutcome) {
  // A response that left the server before the decision would bring the card back.
  await queryClient.cancelQueries({ queryKey: queryKeys.signals.all });
  const decidedSignal = { ...signal, ...outcome };
  queryClient.setQueryData(queryKeys.signals.detail(signal.id), decidedSignal);
  queryClient.setQueryData<SignalFeed>(
    queryKeys.signals.list,
    (feed) =>
      feed && {
        ...feed,
        signals: feed.signals.map((other) => (other.id === signal.id ? decidedSignal : other)),
      },
  );
}

/** The callbacks also run after the calling component has unmounted. */
export function useSendDecision({ onSuccess, onError }: DecisionCallbacks) {
  const api = useApi();
  const queryClient = useQueryClient();

  function sendDecision({
    signal,
    decision,
    liveConfirmed,
  }: DecisionRequest): Promise<DecisionOutcome> {
    const params = { path: { signalId: signal.id } };
    if (decision === 'skip')
      return unwrapResponse(api.POST('/signals/{signalId}/skip', { params }));
    return unwrapResponse(
      api.POST('/signals/{signalId}/approve', {
        params,
        body: { qty: signal.qty, liveConfirmed },
        fetch: createTimeoutFetch(APPROVAL_TIMEOUT_MS),
      }),
    );
  }

  return useMutation({
    mutationKey: DECISION_MUTATION_KEY,
    mutationFn: sendDecision,
    async onSuccess(outcome, request) {
      await storeOutcome(queryClient, request.signal, outcome);
      onSuccess(outcome, request);
    },
    onError,
    onSettled() {
      const { signals, events, activity, broker } = queryKeys;
      for (const queryKey of [signals.all, events.all, activity.all, broker.connections]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

/** The recent decision requests of every screen, oldest first. */
export function useDecisionAttempts() {
  return useMutationState({
    filters: {
      mutationKey: DECISION_MUTATION_KEY,
      predicate: ({ state }) => state.status !== 'idle',
    },
    select: ({ state }) => ({
      ...(state.variables as DecisionRequest),
      isPending: state.status === 'pending',
      error: state.error,
    }),
  });
}

/** Whether an approval of the signal is in flight, or failed in a way that may have sent an order. */
export function useHasUnansweredApproval(signalId: string): boolean {
  return useDecisionAttempts()
    .filter(({ signal, decision }) => signal.id === signalId && decision === 'approve')
    .some(({ isPending, error }) => isPending || (error !== null && isOutcomeUnknown(error)));
}

export function useCheckAgain(signalId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.POST('/signals/{signalId}/check-again', { params: { path: { signalId } } }),
      ),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.signals.all }),
  });
}
