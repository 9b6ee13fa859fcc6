export const API_BASE_URL = 'https://api.sayso.test';

export type RecordedRequest = { body: any; headers: Headers; query: Record<string, string> };

type Responder = (request: RecordedRequest) => unknown;

/** A route is "METHOD /path". Its value is a JSON body, or a function returning one or a Response. */
export type Routes = Record<string, Responder | object | null>;

function createJsonResponse(body: unknown, status = 200) {
  const headers = { 'X-Server-Time': new Date().toISOString() };
  return new Response(JSON.stringify(body ?? null), { status, headers });
}

export function respondWithError(status: number, code: string, message: string, extra = {}) {
  return () => createJsonResponse({ code, message, ...extra }, status);
}

export function failWithNetworkError() {
  throw new TypeError('Network request failed');
}

export function respondAfter(delayMs: number, body: object) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, body));
}

export function respondNever() {
  return new Promise(() => {});
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted.')));
  });
}

/** Replaces the global fetch. A request to an undeclared route receives a 404. */
export function installFakeApi(initialRoutes: Routes = {}) {
  const routes = { ...initialRoutes };
  const requestsByRoute: Record<string, RecordedRequest[]> = {};

  async function handleRequest(request: Request, { signal }: { signal: AbortSignal }) {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const recordedRequest = {
      body: isJson ? await request.json() : await request.text(),
      headers: request.headers,
      query: Object.fromEntries(url.searchParams),
    };
    (requestsByRoute[route] ??= []).push(recordedRequest);

    const responder =
      route in routes ? routes[route] : respondWithError(404, 'not_found', `No route ${route}.`);
    const result = await Promise.race([
      typeof responder === 'function' ? responder(recordedRequest) : responder,
      rejectOnAbort(signal),
    ]);
    return result instanceof Response ? result : createJsonResponse(result);
  }

  globalThis.fetch = handleRequest as typeof fetch;

  return {
    setRoutes: (newRoutes: Routes) => void Object.assign(routes, newRoutes),
    getRequests: (route: string) => requestsByRoute[route] ?? [],
  };
}
