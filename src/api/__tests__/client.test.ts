import {
  API_BASE_URL,
  failWithNetworkError,
  installFakeApi,
  respondNever,
  respondWithError,
} from '@test/fake-api';

import { useConnectivityStore } from '@/stores/connectivity-store';
import { getServerTime } from '@/stores/server-clock-store';
import { useSessionStore } from '@/stores/session-store';

import { createApiClient, unwrapResponse } from '../client';

const requestMe = () => unwrapResponse(createApiClient(API_BASE_URL).GET('/me'));
const respondUnauthorized = respondWithError(401, 'unauthorized', 'Sign in again.');

function respondAtTime(serverTimestamp: string) {
  return () => new Response('{}', { headers: { 'X-Server-Time': serverTimestamp } });
}

beforeEach(() => useSessionStore.getState().restoreSession('first-token'));

test('sends the session token as a bearer header', async () => {
  const api = installFakeApi({ 'GET /me': {} });

  await requestMe();

  expect(api.getRequests('GET /me')[0].headers.get('Authorization')).toBe('Bearer first-token');
});

test('throws the code, message and status of an error response', async () => {
  installFakeApi({ 'GET /me': respondWithError(429, 'rate_limited', 'Too many attempts.') });

  await expect(requestMe()).rejects.toMatchObject({
    code: 'rate_limited',
    message: 'Too many attempts.',
    status: 429,
  });
});

test('marks the server unreachable after a network error', async () => {
  installFakeApi({ 'GET /me': failWithNetworkError });

  await expect(requestMe()).rejects.toMatchObject({ code: 'unreachable', status: null });

  expect(useConnectivityStore.getState().isServerReachable).toBe(false);
});

test('treats a proxy error page as an unreachable server', async () => {
  installFakeApi({ 'GET /me': () => new Response('<h1>Bad Gateway</h1>', { status: 502 }) });

  await expect(requestMe()).rejects.toMatchObject({ code: 'unreachable', status: null });
});

test('does not treat an internal server error as an outage', async () => {
  const body = JSON.stringify({ code: 'internal_error', message: 'Something went wrong.' });
  const headers = { 'Content-Type': 'application/json' };
  installFakeApi({ 'GET /me': () => new Response(body, { status: 500, headers }) });

  await expect(requestMe()).rejects.toMatchObject({ code: 'internal_error', status: 500 });

  expect(useConnectivityStore.getState().isServerReachable).toBe(true);
});

test('times out after 10 seconds', async () => {
  installFakeApi({ 'GET /me': respondNever });
  const failure = requestMe().catch((error) => error);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await failure).toMatchObject({ code: 'timeout', status: null });
});

test('expires the session on a 401', async () => {
  installFakeApi({ 'GET /me': respondUnauthorized });

  await expect(requestMe()).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({ status: 'expired', token: null });
});

test('keeps a new session when a 401 arrives for the previous token', async () => {
  installFakeApi({
    'GET /me': () => {
      useSessionStore.getState().startSession({ token: 'second-token', needsBrokerage: false });
      return respondUnauthorized();
    },
  });

  await expect(requestMe()).rejects.toThrow();

  expect(useSessionStore.getState().token).toBe('second-token');
});

test('discards a response that arrives for the previous session', async () => {
  installFakeApi({
    'GET /me': () => {
      useSessionStore.getState().startSession({ token: 'second-token', needsBrokerage: false });
      return { email: 'first@example.com' };
    },
  });

  await expect(requestMe()).rejects.toMatchObject({ status: null });
});

test('treats a truncated body as no answer', async () => {
  const headers = { 'Content-Type': 'application/json' };
  installFakeApi({ 'GET /me': () => new Response('{"email":"ma', { headers }) });

  await expect(requestMe()).rejects.toMatchObject({ code: 'unreachable', status: null });
});

test('follows the server clock when the phone clock is wrong', async () => {
  installFakeApi({ 'GET /me': respondAtTime('2027-01-12T15:37:00.000+00:00') });

  await requestMe();
  jest.advanceTimersByTime(5_000);

  expect(new Date(getServerTime()).toISOString()).toBe('2027-01-12T15:37:05.000Z');
});

test('ignores a clock difference below one second', async () => {
  installFakeApi({ 'GET /me': respondAtTime('2027-01-12T15:29:59.700+00:00') });

  await requestMe();

  expect(new Date(getServerTime()).toISOString()).toBe('2027-01-12T15:30:00.000Z');
});
