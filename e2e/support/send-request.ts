import type { APIRequestContext } from '@playwright/test';

type Options = { method: string; data?: object; headers?: Record<string, string> };

/** Returns the JSON body, and throws with the response text on an HTTP error. */
export async function sendRequest(request: APIRequestContext, url: string, options: Options) {
  const response = await request.fetch(url, { ...options, failOnStatusCode: true });
  return JSON.parse((await response.text()) || 'null');
}
