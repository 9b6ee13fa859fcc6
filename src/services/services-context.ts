import { createContext, use } from 'react';

import type { ApiClient } from '@/api/client';

import type { Billing } from './billing';
import type { Browser } from './browser';
import type { Files } from './files';
import type { Push } from './push';
import type { TokenStorage } from './token-storage';

/** Everything that the entry point decides: the server to call and the device integrations. */
export type Services = {
  api: ApiClient;
  apiBaseUrl: string;
  /** The start of every link into the app, ending in a slash. */
  linkPrefix: string;
  billing: Billing;
  browser: Browser;
  files: Files;
  push: Push;
  tokenStorage: TokenStorage;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}

export function useApi(): ApiClient {
  return useServices().api;
}
