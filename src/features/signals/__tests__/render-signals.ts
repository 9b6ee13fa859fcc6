import { createSignal, createSignalFeed } from '@test/factories/signals';
import { advanceTime } from '@test/device-events';
import { respondNever, type Routes } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { SignalFeed } from '@/query/signals';

import { SignalsScreen } from '../SignalsScreen';

export const APPROVE_ROUTE = 'POST /signals/nvda/approve';
export const SKIP_ROUTE = 'POST /signals/nvda/skip';
export const TWO_SIGNALS = { signals: [createSignal(), createSignal({ symbol: 'AMD' })] };

/** Waits for responses and animations, and then for the input lock that they start. */
export async function waitForInputLock() {
  await advanceTime(300);
  await advanceTime(400);
}

export async function renderSignals(feed: Partial<SignalFeed> = TWO_SIGNALS, routes: Routes = {}) {
  const result = renderScreen(SignalsScreen, {
    routes: {
      'GET /signals': createSignalFeed(feed),
      [APPROVE_ROUTE]: respondNever,
      [SKIP_ROUTE]: respondNever,
      ...routes,
    },
  });
  await waitForInputLock();
  return result;
}

/** The test window is 750 pt wide, so the threshold is 262.5 pt. */
export async function dragCard(translationX: number, endState: State = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signal-swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: translationX * 0.95 },
      { translationX },
      { state: endState, translationX },
    ]),
  );
  await advanceTime(10);
}
