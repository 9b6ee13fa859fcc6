import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './device-events';

const RESPONSE_TIME_MS = 10;

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime(RESPONSE_TIME_MS);
}

export async function pullToRefresh() {
  act(() => screen.getByTestId('screen-scroll-view').props.refreshControl.props.onRefresh());
  await advanceTime(RESPONSE_TIME_MS);
}
