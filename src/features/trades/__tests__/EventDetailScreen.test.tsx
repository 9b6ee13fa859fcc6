import { advanceTime } from '@test/device-events';
import { createEventDetail } from '@test/factories/events';
import { respondWithError } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { pressButton } from '@test/screen-actions';
import { fireEvent, screen } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';

import { EventDetailScreen } from '../EventDetailScreen';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///capture.jpg'),
}));

const REPORT_ROUTE = 'POST /events/2/problem-reports';

function renderEventDetail(routes = {}) {
  return renderScreen(EventDetailScreen, {
    params: { eventId: 2 },
    routes: { 'GET /events/2': createEventDetail(), [REPORT_ROUTE]: { id: 'report-1' }, ...routes },
  });
}

async function typeReport(message) {
  await pressButton('Report a problem');
  fireEvent.changeText(await screen.findByLabelText('What went wrong?'), message);
}

test('shows the reasoning of the linked signal', async () => {
  renderEventDetail();

  expect(await screen.findByText('AMD broke above its opening range.')).toBeOnTheScreen();
});

test('shows the timeline from proposal to exit', async () => {
  renderEventDetail();

  expect(await screen.findByTestId('event-timeline')).toHaveTextContent(/Proposed AMD.*Sold 15/);
});

test('shows the realised loss with its sign', async () => {
  renderEventDetail();

  expect(await screen.findByTestId('realized-pl')).toHaveTextContent(/−\$115\.50$/);
});

describe('a problem report', () => {
  test('is sent with the capture of the screen', async () => {
    const { services } = renderEventDetail();
    await typeReport('The price is wrong.');

    await pressButton('Send report');

    await screen.findByText('Report sent');
    expect(services.files.readFile).toHaveBeenCalledWith('file:///capture.jpg');
  });

  test('needs a message', async () => {
    renderEventDetail();
    await typeReport('  ');

    await pressButton('Send report');

    expect(await screen.findByText('Tell us what went wrong.')).toBeOnTheScreen();
  });

  test('keeps its message after a failure', async () => {
    renderEventDetail({ [REPORT_ROUTE]: respondWithError(429, 'rate_limited', 'Too many.') });
    await typeReport('The price is wrong.');

    await pressButton('Send report');

    await screen.findByText('Too many.');
    expect(screen.getByDisplayValue('The price is wrong.')).toBeOnTheScreen();
  });

  test('asks before its message is discarded', async () => {
    renderEventDetail();
    await typeReport('The price is wrong.');

    await pressButton('Close');
    await advanceTime(1_000);

    expect(screen.getByText('Discard this report?')).toBeOnTheScreen();
  });

  test('says when the capture failed', async () => {
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('The view has no size.'));
    renderEventDetail();

    await pressButton('Report a problem');

    expect(await screen.findByText(/only your message is sent/)).toBeOnTheScreen();
  });
});
