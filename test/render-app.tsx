import { render } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { App } from '@/App';
import type { Services } from '@/services/services-context';
import { usePreferencesStore } from '@/stores/preferences-store';

import { createAccountRoutes } from './factories/account';
import { installFakeApi, type Routes } from './fake-api';
import { createFakeServices, createFakeTokenStorage } from './fake-services';

type Options = {
  routes?: Routes;
  services?: Partial<Services>;
  storedToken?: string | null;
  hasAcceptedDisclosure?: boolean;
  launchUrl?: string | null;
};

/** Launches the whole app, signed in by default. */
export function renderApp({
  routes,
  services: serviceOverrides,
  storedToken = 'session-token',
  hasAcceptedDisclosure = true,
  launchUrl = null,
}: Options = {}) {
  const api = installFakeApi({ ...createAccountRoutes(), ...routes });
  const tokenStorage = createFakeTokenStorage(storedToken);
  const services = createFakeServices({ tokenStorage, ...serviceOverrides });
  usePreferencesStore.setState({ hasAcceptedDisclosure });
  jest.mocked(getLinkingURL).mockReturnValue(launchUrl);

  render(<App services={services} />);

  return { api, services };
}
