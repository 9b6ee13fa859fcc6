import { createApiClient } from '@/api/client';
import { APP_LINK_PREFIX } from '@/navigation/linking';
import type { Services } from '@/services/services-context';

import { API_BASE_URL } from './fake-api';
import { createFakeBilling } from './fake-billing';
import { createIdlePush } from './fake-push';

export function createFakeTokenStorage(initialToken: string | null) {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    writeToken: async (token: string) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    api: createApiClient(API_BASE_URL),
    apiBaseUrl: API_BASE_URL,
    linkPrefix: APP_LINK_PREFIX,
    billing: createFakeBilling(),
    browser: { openAuthSession: jest.fn(async () => null), openPage: jest.fn(async () => {}) },
    files: {
      shareCsv: jest.fn(async () => {}),
      sharePng: jest.fn(async () => {}),
      readFile: jest.fn(async () => new Blob(['image'], { type: 'image/png' })),
    },
    push: createIdlePush(),
    tokenStorage: createFakeTokenStorage(null),
    ...overrides,
  };
}
