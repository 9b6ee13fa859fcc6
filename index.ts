import Constants from 'expo-constants';

import { createApiClient } from '@/api/client';
import { APP_LINK_PREFIX } from '@/navigation/linking';
import { registerApp } from '@/register-app';
import { createStoreBilling } from '@/services/billing';
import { systemBrowser } from '@/services/browser';
import { deviceFiles } from '@/services/files';
import { devicePush } from '@/services/push';
import { secureTokenStorage } from '@/services/token-storage';

import { storeBillingModule } from './modules/store-billing';

const apiBaseUrl = Constants.expoConfig?.extra?.apiBaseUrl as string | undefined;
if (!apiBaseUrl) throw new Error('extra.apiBaseUrl is empty. Set API_BASE_URL and build again.');

registerApp({
  api: createApiClient(apiBaseUrl),
  apiBaseUrl,
  linkPrefix: APP_LINK_PREFIX,
  billing: createStoreBilling(storeBillingModule),
  browser: systemBrowser,
  files: deviceFiles,
  push: devicePush,
  tokenStorage: secureTokenStorage,
});
