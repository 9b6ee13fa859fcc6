import createClient, { type Client, type Middleware } from 'openapi-fetch';

import { errorText } from '@/i18n/errors';
import { useConnectivityStore } from '@/stores/connectivity-store';
import { syncServerClock } from '@/stores/server-clock-store';
import { useSessionStore } from '@/stores/session-store';

import { ApiError } from './errors';
import type { paths } from './schema.generated';
import type { Schemas } from './types';

export type ApiClient = Client<paths>;

const DEFAULT_TIMEOUT_MS = 10_000;
const SERVER_TIME_HEADER = 'X-Server-Time';

/** False for the error page of a proxy in front of an unavailable API. */
function isApiResponse({ headers }: Response): boolean {
  return headers.has(SERVER_TIME_HEADER) || headers.get('Content-Type') === 'application/json';
}

function createNoAnswerError(code: 'timeout' | 'unreachable'): ApiError {
  return new ApiError({ code, message: errorText[code] }, null);
}

/** Returns a fetch that aborts after timeoutMs. A slow request passes one as its fetch option. */
export function createTimeoutFetch(timeoutMs: number) {
  return async (request: Request): Promise<Response> => {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(request, { signal }).catch(() => null);
    const isServerReachable = response !== null && isApiResponse(response);
    useConnectivityStore.setState({ isServerReachable });
    if (!isServerReachable) throw createNoAnswerError(signal.aborted ? 'timeout' : 'unreachable');
    const serverTimestamp = response.headers.get(SERVER_TIME_HEADER);
    if (serverTimestamp) syncServerClock(serverTimestamp);
    return response;
  };
}

const sessionMiddleware: Middleware = {
  onRequest({ request }) {
    const { token } = useSessionStore.getState();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
  },

  onResponse({ request, response }) {
    const { token, expireSession } = useSessionStore.getState();
    const authorization = request.headers.get('Authorization');
    if (!token || !authorization) return;
    // A previous session's late response must neither enter this session's cache nor end it.
    if (authorization !== `Bearer ${token}`) throw createNoAnswerError('timeout');
    if (response.status === 401) expireSession();
  },
};

export function createApiClient(baseUrl: string): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch: createTimeoutFetch(DEFAULT_TIMEOUT_MS) });
  client.use(sessionMiddleware);
  return client;
}

type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

/** Returns the body of a successful response, and throws ApiError for any other. */
export async function unwrapResponse<Data>(result: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await result.catch((cause: unknown) => {
    // The connection can also drop while the body is being read.
    throw cause instanceof ApiError ? cause : createNoAnswerError('unreachable');
  });
  if (!response.ok) throw new ApiError(error as Schemas['ErrorResponse'], response.status);
  return data as Data;
}
