import { advanceTime } from '@test/device-events';
import { createPosition, createPositionList } from '@test/factories/positions';
import { createSignalFeed } from '@test/factories/signals';
import { failWithNetworkError } from '@test/fake-api';
import { renderApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

test('a listed position opens while the server is unreachable', async () => {
  renderApp({
    launchUrl: 'sayso://positions',
    routes: {
      'GET /signals': createSignalFeed(),
      'GET /positions': createPositionList([createPosition()]),
      'GET /positions/aapl': failWithNetworkError,
    },
  });

  fireEvent.press(await screen.findByTestId('position-AAPL'));
  await advanceTime(2_000);

  expect(screen.getByTestId('position-price')).toHaveTextContent(/\$245\.32/);
});
