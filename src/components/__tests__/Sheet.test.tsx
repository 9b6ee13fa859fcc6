import { advanceTime } from '@test/device-events';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Sheet } from '../Sheet';

async function renderSheet() {
  const onDismiss = jest.fn();
  render(
    <Sheet visible title="Title" onDismiss={onDismiss}>
      {null}
    </Sheet>,
  );
  await advanceTime(500);
  return onDismiss;
}

async function dragSheet(translationY: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY, velocityY: 0 }]),
  );
  await advanceTime(500);
}

test('Android back dismisses the sheet', async () => {
  const onDismiss = await renderSheet();
  fireEvent(screen.getByText('Title'), 'requestClose');
  await advanceTime(500);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a long drag down dismisses the sheet', async () => {
  const onDismiss = await renderSheet();
  await dragSheet(150);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a short drag leaves the sheet open', async () => {
  const onDismiss = await renderSheet();
  await dragSheet(40);
  expect(onDismiss).not.toHaveBeenCalled();
});
