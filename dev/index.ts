import { createElement } from 'react';
import { Platform } from 'react-native';

import { createApiClient } from '@/api/client';
import { APP_LINK_PREFIX } from '@/navigation/linking';
import { registerApp } from '@/register-app';
import { systemBrowser } from '@/services/browser';
import { deviceFiles } from '@/services/files';
import { secureTokenStorage } from '@/services/token-storage';

import { fakeBilling } from './billing.fake';
import { webBrowser } from './browser.fake';
import { DevOverlay } from './DevOverlay';
import { webFiles } from './files.fake';
import { fakePush } from './push.fake';
import { apiBaseUrl } from './server-urls';
import { webTokenStorage } from './token-storage.fake';

const platformServices =
  Platform.OS === 'web'
    ? {
        linkPrefix: `${location.origin}/`,
        browser: webBrowser,
        files: webFiles,
        tokenStorage: webTokenStorage,
      }
    : {
        linkPrefix: APP_LINK_PREFIX,
        browser: systemBrowser,
        files: deviceFiles,
        tokenStorage: secureTokenStorage,
      };

registerApp(
  {
    api: createApiClient(apiBaseUrl),
    apiBaseUrl,
    billing: fakeBilling,
    push: fakePush,
    ...platformServices,
  },
  createElement(DevOverlay),
);
