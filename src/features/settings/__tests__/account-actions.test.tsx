import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session-store';
import { createUser } from '@test/factories/account';
import { failWithNetworkError, respondWithError } from '@test/fake-api';
import { renderApp } from '@test/render-app';
import { renderScreen } from '@test/render-screen';
import { pressButton } from '@test/screen-actions';

import { SettingsScreen } from '../SettingsScreen';

const getSessionStatus = () => useSessionStore.getState().status;

describe('sign out', () => {
  it('revokes the session on the server', async () => {
    const { api } = renderScreen(SettingsScreen, { routes: { 'POST /auth/signout': null } });
    await pressButton('Sign out');

    await pressButton('Sign out');

    await waitFor(() => expect(getSessionStatus()).toBe('signedOut'));
    const [request] = api.getRequests('POST /auth/signout');
    expect(request?.headers.get('Authorization')).toBe('Bearer session-token');
  });

  it('works on this phone alone while the server is unreachable', async () => {
    renderScreen(SettingsScreen, {
      routes: { 'GET /me': failWithNetworkError, 'POST /auth/signout': failWithNetworkError },
    });
    await pressButton('Sign out');
    await pressButton('Sign out');

    await pressButton('Sign out anyway');

    expect(getSessionStatus()).toBe('signedOut');
  });
});

describe('deletion', () => {
  async function submitPassword(password: string) {
    await pressButton('Delete account');
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressButton('Delete my account');
  }

  it('ends the session once the server accepts the password', async () => {
    const { api } = renderScreen(SettingsScreen, {
      routes: { 'POST /me/deletion': { unconfirmedSymbols: [] } },
    });

    await submitPassword('correct horse');

    await waitFor(() => expect(getSessionStatus()).toBe('signedOut'));
    expect(api.getRequests('POST /me/deletion')[0]?.body).toEqual({ password: 'correct horse' });
  });

  it('names the positions without a confirmed stop on Sign-in', async () => {
    renderApp({
      launchUrl: 'sayso://settings',
      routes: { 'POST /me/deletion': { unconfirmedSymbols: ['AAPL'] } },
    });

    await submitPassword('correct horse');

    expect(await screen.findByText(/couldn’t confirm a stop for AAPL/)).toBeOnTheScreen();
  });

  it('keeps the session after a wrong password', async () => {
    const fields = { password: 'That isn’t your password.' };
    renderScreen(SettingsScreen, {
      routes: {
        'POST /me/deletion': respondWithError(403, 'wrong_password', 'Wrong.', { fields }),
      },
    });

    await submitPassword('wrong');

    await screen.findByText('That isn’t your password.');
    expect(getSessionStatus()).toBe('signedIn');
  });

  it('leads a subscriber to the store, where billing continues', async () => {
    const { services } = renderScreen(SettingsScreen, {
      routes: { 'GET /me': createUser({ plan: 'trader' }) },
    });
    const openSettings = jest.spyOn(services.billing, 'openSubscriptionSettings');
    await screen.findByText('Trader');
    await pressButton('Delete account');

    await pressButton('Your subscription keeps billing');

    expect(openSettings).toHaveBeenCalled();
  });
});
