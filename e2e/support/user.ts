import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect } from '@playwright/test';

import type { Control } from './control';
import { apiUrl, appUrl } from './environment';
import { sendRequest } from './send-request';

export type User = Awaited<ReturnType<typeof signUpUser>>;

export function createCredentials() {
  const suffix = randomUUID().slice(0, 6);
  return {
    email: `trader-${suffix}@example.com`,
    password: 'correct horse battery',
    displayName: `trader_${suffix}`,
  };
}

/** Creates an account and returns shortcuts that arrange its state through the real API. */
export async function signUpUser(request: APIRequestContext, control: Control) {
  const credentials = createCredentials();
  const { token } = await sendRequest(request, `${apiUrl}/auth/signup`, {
    method: 'POST',
    data: { ...credentials, disclosureAccepted: true },
  });

  function callApi(method: string, path: string, data?: object) {
    const headers = { Authorization: `Bearer ${token}` };
    return sendRequest(request, apiUrl + path, { method, data, headers });
  }

  async function connectBrokerage(mode: 'paper' | 'live' = 'paper') {
    if (mode === 'live') {
      await control.grantPlan(credentials.email, 'trader');
      await control.verifyEmail(credentials.email);
    }
    const { authorizationUrl } = await callApi('POST', '/broker/connect', {
      mode,
      returnUrl: `${appUrl}/broker-return`,
      liveConfirmed: mode === 'live',
    });
    const response = await request.post(authorizationUrl, { form: { decision: 'allow' } });
    const { code, state } = Object.fromEntries(new URL(response.url()).searchParams);
    await callApi('POST', '/broker/connect/complete', { code, state });
  }

  /** Returns the oldest pending signal, or the one for symbol. */
  async function waitForProposal(symbol?: string) {
    const findProposal = async () =>
      (await callApi('GET', '/signals')).signals.find(
        (signal) => signal.state === 'pending' && (!symbol || signal.symbol === symbol),
      );
    await expect.poll(findProposal).toBeDefined();
    return findProposal();
  }

  /** Approves and fills a pending proposal, and returns the position. */
  async function openPosition(symbol?: string) {
    const signal = await waitForProposal(symbol);
    await callApi('POST', `/signals/${signal.id}/approve`, {
      liveConfirmed: signal.mode === 'live',
    });
    await control.fillOrders();
    const findPosition = async () =>
      (await callApi('GET', '/positions')).positions.find(
        (position) => position.symbol === signal.symbol,
      );
    await expect.poll(findPosition).toBeDefined();
    return findPosition();
  }

  return { ...credentials, token, callApi, connectBrokerage, waitForProposal, openPosition };
}
