import { act, screen } from '@testing-library/react-native';

import { advanceTime } from './device-events';
import { pressButton } from './press-button';

const RESPONSE_TIME_MS = 10;

export async function pressButtonAndWait(name: string | RegExp) {
  await pressButton(name);
  await advanceTime(RESPONSE_TIME_MS);
}

export async function pullToRefresh() {
  act(() => screen.getByTestId('screen-scroll-view').props.refreshControl.props.onRefresh());
  await advanceTime(RESPONSE_TIME_MS);
}
