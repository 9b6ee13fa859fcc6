import { type APIRequestContext, expect } from '@playwright/test';

import { controlUrl } from './environment';
import { sendRequest } from './send-request';

type ClockStep = 'one_minute' | 'six_minutes' | 'close' | 'next_open';
type Plan = 'none' | 'signals' | 'trader' | 'traderPro';

export type Control = ReturnType<typeof createControl>;

/** Drives the dev server's clock, market, fake broker and mail inbox. */
export function createControl(request: APIRequestContext) {
  const get = (path: string) => sendRequest(request, controlUrl + path, { method: 'GET' });
  const post = (path: string, data = {}) =>
    sendRequest(request, controlUrl + path, { method: 'POST', data });
  const listMail = (email: string) => get(`/dev/mail?to=${encodeURIComponent(email)}`);

  /** Waits for a mail whose subject matches, and returns its six-digit code. */
  async function readMailedCode(email: string, subjectPattern: RegExp): Promise<string> {
    const findMail = async () =>
      (await listMail(email)).find((mail) => subjectPattern.test(mail.subject));
    await expect.poll(findMail).toBeDefined();
    return (await findMail()).text.match(/\b\d{6}\b/)[0];
  }

  return {
    get,
    post,
    listMail,
    readMailedCode,
    resetMarket: () => post('/dev/reset'),
    advanceClock: (step: ClockStep) => post('/dev/clock/advance', { step }),
    /** Scripts a breakout for the engine to detect, scans, and returns its symbol. */
    scriptBreakout: async (): Promise<string> => (await post('/dev/market/breakout')).symbol,
    movePrice: (symbol: string, changePercent: number) =>
      post('/dev/market/price', { symbol, changePercent }),
    fillOrders: () => post('/dev/broker/fill'),
    rejectNextOrder: () => post('/dev/broker/reject-next-order'),
    timeOutNextOrder: () => post('/dev/broker/time-out-next-order'),
    fireStop: (symbol: string) => post('/dev/broker/fire-stop', { symbol }),
    cancelStop: (symbol: string) => post('/dev/broker/cancel-stop', { symbol }),
    expireBrokerToken: () => post('/dev/broker/expire-token'),
    setBrokerOutage: (isDown: boolean) => post('/dev/broker/outage', { isDown }),
    grantPlan: (email: string, plan: Plan) => post('/dev/users/plan', { email, plan }),
    verifyEmail: (email: string) => post('/dev/users/verify-email', { email }),
  };
}
