import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Push } from '@/services/push';
import { useConnectivityStore } from '@/stores/connectivity-store';
import { advanceTime } from '@test/device-events';
import { createUser } from '@test/factories/account';
import { createIdlePush } from '@test/fake-push';
import { renderScreen } from '@test/render-screen';

import { PushProblemBanner } from '../PushProblemBanner';
import { usePushRegistration } from '../use-push-registration';

const REGISTRATION = { pushToken: 'a1b2', platform: 'ios' } as const;

function RegistrationScreen() {
  usePushRegistration();
  return <PushProblemBanner />;
}

function renderRegistration(overrides: Partial<Push> = {}, user = createUser()) {
  const push = { ...createIdlePush(), register: async () => REGISTRATION, ...overrides };
  const { api } = renderScreen(RegistrationScreen, {
    services: { push },
    routes: { 'PATCH /me': user },
  });
  return { push, getSentBodies: () => api.getRequests('PATCH /me').map(({ body }) => body) };
}

it('sends the device token to the server', async () => {
  const { getSentBodies } = renderRegistration();

  await waitFor(() => expect(getSentBodies()).toEqual([REGISTRATION]));
});

it('sends a rotated token to the server', async () => {
  const onTokenChange = jest.fn().mockReturnValue(() => {});
  const { getSentBodies } = renderRegistration({ onTokenChange });
  await advanceTime(0);

  onTokenChange.mock.lastCall[0]({ pushToken: 'c3d4', platform: 'ios' });

  await waitFor(() => expect(getSentBodies().at(-1).pushToken).toBe('c3d4'));
});

it('registers when the network returns', async () => {
  useConnectivityStore.setState({ isPhoneOnline: false });
  const { getSentBodies } = renderRegistration();
  await advanceTime(0);
  expect(getSentBodies()).toEqual([]);

  act(() => useConnectivityStore.setState({ isPhoneOnline: true }));

  await waitFor(() => expect(getSentBodies()).toEqual([REGISTRATION]));
});

it('explains that proposals appear only in the app when permission is denied', async () => {
  renderRegistration({ register: async () => null });

  expect(await screen.findByText(/proposals will appear only in the app/)).toBeOnTheScreen();
});

it('opens the system settings from the banner', async () => {
  const { push } = renderRegistration({ register: async () => null });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  expect(push.openSystemSettings).toHaveBeenCalled();
});

it('removes the banner when the user returns with permission granted', async () => {
  renderRegistration({
    register: jest.fn().mockResolvedValueOnce(null).mockResolvedValue(REGISTRATION),
  });
  await screen.findByText('Notifications are off');

  act(() => useConnectivityStore.setState({ isForeground: false }));
  act(() => useConnectivityStore.setState({ isForeground: true }));

  await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
});

it('says that notifications are unavailable when the server has no gateway for the phone', async () => {
  renderRegistration({}, createUser({ pushPlatforms: ['android'] }));

  expect(await screen.findByText('Notifications are unavailable')).toBeOnTheScreen();
});

it('says that notifications are unavailable when the phone gives no token', async () => {
  renderRegistration({ register: () => Promise.reject(new Error('E_REGISTRATION_FAILED')) });

  expect(await screen.findByText('Notifications are unavailable')).toBeOnTheScreen();
});

it('retries a failed registration after 15 seconds', async () => {
  const register = jest
    .fn()
    .mockRejectedValueOnce(new Error('No token.'))
    .mockResolvedValue(REGISTRATION);
  const { getSentBodies } = renderRegistration({ register });

  await advanceTime(15_000);

  await waitFor(() => expect(getSentBodies()).toEqual([REGISTRATION]));
});
