import { renderApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

async function launchFreshInstall() {
  renderApp({ storedToken: null, hasAcceptedDisclosure: false });
  await screen.findByLabelText('Slide 1 of 3');
}

async function openDisclosure() {
  await launchFreshInstall();
  fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
  await screen.findByText('Before you start');
}

function swipeToSlide(slideIndex: number) {
  fireEvent.scroll(screen.getByTestId('onboarding-pager'), {
    nativeEvent: { contentOffset: { x: slideIndex * Dimensions.get('window').width } },
  });
}

test('swiping updates the progress', async () => {
  await launchFreshInstall();

  swipeToSlide(1);

  expect(screen.getByLabelText('Slide 2 of 3')).toBeOnTheScreen();
});

test('the last slide leads to the disclosure', async () => {
  await launchFreshInstall();
  swipeToSlide(2);

  fireEvent.press(screen.getByRole('button', { name: 'Get started' }));

  expect(await screen.findByText('Trading carries risk')).toBeOnTheScreen();
});

test('Continue is disabled while the box is unticked', async () => {
  await openDisclosure();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('accepting the disclosure leads to Sign-in', async () => {
  await openDisclosure();

  fireEvent.press(screen.getByRole('checkbox', { name: 'I understand' }));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
