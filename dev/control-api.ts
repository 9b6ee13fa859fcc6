import { controlBaseUrl } from './server-urls';

/** Calls the dev control API: a POST when body is given, otherwise a GET. */
export async function callControlApi<Result>(path: string, body?: object): Promise<Result> {
  const response = await fetch(
    controlBaseUrl + path,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  const text = await response.text();
  if (!response.ok) throw new Error(`${path} returned HTTP ${response.status}: ${text}`);
  return JSON.parse(text || 'null') as Result;
}
