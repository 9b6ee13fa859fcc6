import { screen } from '@testing-library/react-native';

import { renderScreen } from '@test/render-screen';

import { Reasoning } from '../Reasoning';

const REASONING = 'Broke above $186.48. It is up 2.7% today. The stop is at $180.49.';

test('shows each sentence as a paragraph, with its decimals intact', async () => {
  renderScreen(() => <Reasoning reasoning={REASONING} />);

  expect(await screen.findByText('Broke above $186.48.')).toBeOnTheScreen();
  expect(screen.getByText('It is up 2.7% today.')).toBeOnTheScreen();
  expect(screen.getByText('The stop is at $180.49.')).toBeOnTheScreen();
});

test('omits only the first sentence when the headline is shown elsewhere', async () => {
  renderScreen(() => <Reasoning reasoning={REASONING} omitsHeadline />);

  expect(await screen.findByText('It is up 2.7% today.')).toBeOnTheScreen();
  expect(screen.queryByText('Broke above $186.48.')).toBeNull();
});
