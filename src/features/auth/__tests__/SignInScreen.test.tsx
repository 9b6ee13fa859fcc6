import { advanceTime } from '@test/device-events';
import { createConnectionList, createUser } from '@test/factories/account';
import { failWithNetworkError, respondNever, respondWithError } from '@test/fake-api';
import { renderApp } from '@test/render-app';
import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

const SESSION = { token: 'new-token', user: createUser() };

async function openSheet(routes = {}) {
  const result = renderApp({ storedToken: null, routes });
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  return result;
}

const fillField = (label: string, text: string) =>
  userEvent.paste(screen.getByLabelText(label), text);

const getSheetButton = (name: string) =>
  within(screen.getByTestId('auth-sheet')).getByRole('button', { name });

async function pressSheetButton(name: string) {
  fireEvent.press(getSheetButton(name));
  await advanceTime(10);
}

async function submitSignIn() {
  await fillField('Email', ' maya@example.com ');
  await fillField('Password', 'correct horse');
  await pressSheetButton('Sign in');
}

async function submitSignUp(password = 'correct horse') {
  await pressSheetButton('Create account');
  await fillField('Display name', 'maya');
  await fillField('Email', 'maya@example.com');
  await fillField('Password', password);
  await pressSheetButton('Create account');
}

describe('signing in', () => {
  test('sends the trimmed email and the password', async () => {
    const { api } = await openSheet({ 'POST /auth/signin': respondNever });

    await submitSignIn();

    expect(api.getRequests('POST /auth/signin')[0].body).toEqual({
      email: 'maya@example.com',
      password: 'correct horse',
    });
  });

  test('stores the token', async () => {
    const { services } = await openSheet({ 'POST /auth/signin': SESSION });

    await submitSignIn();
    await advanceTime(1_000);

    expect(await services.tokenStorage.readToken()).toBe('new-token');
  });

  test('leads a connected user to Today', async () => {
    await openSheet({ 'POST /auth/signin': SESSION });

    await submitSignIn();

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });

  test('leads a user with no brokerage to Connect Brokerage', async () => {
    await openSheet({
      'POST /auth/signin': SESSION,
      'GET /broker/connections': createConnectionList([]),
    });

    await submitSignIn();

    expect(await screen.findByRole('radio', { name: /Paper/ })).toBeOnTheScreen();
  });

  test('reports an unreachable server', async () => {
    await openSheet({ 'POST /auth/signin': failWithNetworkError });

    await submitSignIn();

    expect(screen.getByText('Sign-in failed, try again.')).toBeOnTheScreen();
  });

  test('reports a refusal with its reason', async () => {
    const message = 'That email or password is wrong.';
    await openSheet({
      'POST /auth/signin': respondWithError(403, 'invalid_credentials', message, {
        fields: { password: message },
      }),
    });

    await submitSignIn();

    expect(screen.getByText('Sign-in failed, try again.')).toBeOnTheScreen();
    expect(screen.getByText('That email or password is wrong.')).toBeOnTheScreen();
  });

  test('shows a spinner for 10 seconds and then fails', async () => {
    await openSheet({ 'POST /auth/signin': respondNever });
    await submitSignIn();
    await advanceTime(9_900);
    expect(getSheetButton('Sign in')).toBeBusy();

    await advanceTime(200);

    expect(screen.getByText('Sign-in failed, try again.')).toBeOnTheScreen();
  });

  test('ignores a response that arrives after the sheet was closed', async () => {
    const respondSlowly = () => new Promise((resolve) => setTimeout(resolve, 5_000, SESSION));
    const { services } = await openSheet({ 'POST /auth/signin': respondSlowly });
    await submitSignIn();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    await advanceTime(1_000);
    await advanceTime(5_000);

    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  test('does not send a malformed email', async () => {
    const { api } = await openSheet();
    await fillField('Email', 'maya.example.com');
    await fillField('Password', 'correct horse');

    await pressSheetButton('Sign in');

    expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/signin')).toEqual([]);
  });
});

describe('creating an account', () => {
  test('keeps the email that was typed for signing in', async () => {
    await openSheet();
    await fillField('Email', 'maya@example.com');

    await pressSheetButton('Create account');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
  });

  test('leads to Connect Brokerage', async () => {
    await openSheet({ 'POST /auth/signup': SESSION });

    await submitSignUp();

    expect(await screen.findByRole('radio', { name: /Paper/ })).toBeOnTheScreen();
  });

  test('refuses a short password', async () => {
    await openSheet();

    await submitSignUp('1234567');

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('shows a taken display name in place of its hint', async () => {
    const fields = { displayName: 'That name is taken.' };
    await openSheet({
      'POST /auth/signup': respondWithError(409, 'display_name_taken', 'Conflict.', { fields }),
    });

    await submitSignUp();

    expect(screen.getByText('That name is taken.')).toBeOnTheScreen();
    expect(screen.queryByText(/Shown on the leaderboard/)).toBeNull();
  });
});

test('a password reset accepts a code pasted with spaces', async () => {
  const { api } = await openSheet({
    'POST /auth/password-reset': null,
    'POST /auth/password-reset/confirm': respondNever,
  });
  await fillField('Email', 'maya@example.com');
  await pressSheetButton('Forgot password');
  await pressSheetButton('Send code');

  await fillField('6-digit code', ' 123 456 ');
  await fillField('New password', 'a new password');
  await pressSheetButton('Reset password');

  expect(api.getRequests('POST /auth/password-reset/confirm')[0].body).toEqual({
    email: 'maya@example.com',
    code: '123456',
    password: 'a new password',
  });
});
