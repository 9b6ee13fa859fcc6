import { advanceTime } from '@test/device-events';
import { pressButton } from '@test/screen-actions';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Sheet } from '../Sheet';

const discardPrompt = { title: 'Discard it?', message: 'It is unsaved.', confirmLabel: 'Discard' };

async function renderSheet(props = {}) {
  const onDismiss = jest.fn();
  render(
    <Sheet visible title="Title" onDismiss={onDismiss} {...props}>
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

describe('with unsaved input', () => {
  test('a long drag asks instead of dismissing', async () => {
    const onDismiss = await renderSheet({ discardPrompt });
    await dragSheet(150);
    expect(screen.getByText('Discard it?')).toBeOnTheScreen();
    expect(onDismiss).not.toHaveBeenCalled();
  });

  test('confirming the prompt dismisses the sheet', async () => {
    const onDismiss = await renderSheet({ discardPrompt });
    await pressButton('Close');
    await pressButton('Discard');
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('the prompt opens no second native modal', async () => {
    await renderSheet({ discardPrompt });
    await pressButton('Close');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('Android back returns from the prompt to the sheet', async () => {
    await renderSheet({ discardPrompt });
    await pressButton('Close');
    fireEvent(screen.getByText('Discard it?'), 'requestClose');
    expect(screen.getByRole('heading')).toHaveTextContent('Title');
  });
});
