import { expect, test } from '../support/fixtures';

test('onboarding', async ({ app, captureScreen, page }) => {
  await page.goto('/');
  await expect(app.getButton('Next')).toBeVisible();
  await captureScreen('onboarding-1');
  await app.tapButton('Next');
  await expect(page.getByText('You make every call')).toBeInViewport({ ratio: 1 });
  await captureScreen('onboarding-2');
  await app.tapButton('Next');
  await expect(page.getByText('A stop on every position')).toBeInViewport({ ratio: 1 });
  await captureScreen('onboarding-3');
  await app.tapButton('Get started');
  await captureScreen('onboarding-disclosure');
});

test('render error', async ({ app, captureScreen, page, user }) => {
  await page.route('**/broker/connections', async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await app.launchAs(user);
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('render-error');
});
