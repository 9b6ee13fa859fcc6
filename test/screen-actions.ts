import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './device-events';

const RESPONSE_TIME_MS = 10;

/** Presses the topmost match, because a dialog can repeat a label of the screen beneath it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

export async function pressButtonAndWait(name: string | RegExp) {
  await pressButton(name);
  await advanceTime(RESPONSE_TIME_MS);
}

export async function pullToRefresh() {
  act(() => screen.getByTestId('screen-scroll-view').props.refreshControl.props.onRefresh());
  await advanceTime(RESPONSE_TIME_MS);
}
