import { createUser } from '@test/factories/account';
import { respondWithError } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { fireEvent, screen } from '@testing-library/react-native';

import { VerifyEmailScreen } from '../VerifyEmailScreen';

async function requestCode(routes = {}) {
  const { api } = renderScreen(VerifyEmailScreen, {
    routes: {
      'GET /me': createUser({ emailVerified: false }),
      'POST /auth/email-verification': null,
      ...routes,
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Send code' }));
  return api;
}

async function submitCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
  fireEvent.press(screen.getByRole('button', { name: 'Verify' }));
}

test('the mailed code verifies the address', async () => {
  const api = await requestCode({ 'POST /auth/email-verification/confirm': createUser() });
  api.setRoutes({ 'GET /me': createUser({ emailVerified: true }) });

  await submitCode('123456');

  expect(await screen.findByText('Email verified')).toBeOnTheScreen();
});

test('a wrong code shows the server’s reason', async () => {
  await requestCode({
    'POST /auth/email-verification/confirm': respondWithError(403, 'invalid_code', 'Wrong code.'),
  });

  await submitCode('654321');

  expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
});

test('an incomplete code does not use up an attempt', async () => {
  const api = await requestCode();

  await submitCode('123');

  expect(await screen.findByText('Enter the 6 digits from the email.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/email-verification/confirm')).toEqual([]);
});

test('a failure to send the code is shown', async () => {
  await requestCode({
    'POST /auth/email-verification': respondWithError(429, 'rate_limited', 'Too many attempts.'),
  });

  expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
});
