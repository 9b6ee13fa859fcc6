import { expect, test } from './support/fixtures';

test('acceptance 1: Continue does nothing until the disclosure box is ticked', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.tapButton('Next');
  await expect(page.getByText('You make every call')).toBeInViewport({ ratio: 1 });
  await app.tapButton('Next');
  await app.tapButton('Get started');
  await expect(page.getByRole('checkbox', { name: 'I understand' })).not.toBeChecked();

  await app.getButton('Continue').click({ force: true });

  await expect(app.getButton('Continue')).toBeDisabled();
  await expect(page.getByText('Before you start')).toBeVisible();
  await expect(app.getButton('Sign in')).toBeHidden();
});

test('a link cannot bypass the disclosure', async ({ page }) => {
  await page.goto('/SignIn');

  await expect(page.getByText('Ideas, with reasons')).toBeVisible();
});

test('an accepted disclosure is not shown at the next launch', async ({ app, page }) => {
  await app.launchAtSignIn();

  await page.goto('/');

  await expect(app.getButton('Sign in')).toBeVisible();
});
