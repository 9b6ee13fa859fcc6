import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the topmost match, because a dialog can repeat a label of the screen beneath it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}
