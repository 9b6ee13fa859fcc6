import { test as baseTest, expect } from '@playwright/test';

import { type App, createApp } from './app';
import { captureScreen } from './capture-screen';
import { type Control, createControl } from './control';
import { apiPort, controlPort } from './environment';
import { signUpUser, type User } from './user';

type Fixtures = {
  app: App;
  control: Control;
  /** A new account with no plan and no brokerage. */
  user: User;
  captureScreen: (name: string) => Promise<void>;
  showsDevPanel: boolean;
  /** Whether the server's pushes appear as a banner, which covers the header. */
  showsPushes: boolean;
};

export const test = baseTest.extend<Fixtures>({
  showsDevPanel: [false, { option: true }],
  showsPushes: [false, { option: true }],

  control: [
    async ({ request }, provide) => {
      const control = createControl(request);
      await control.resetMarket();
      await provide(control);
    },
    { auto: true },
  ],

  page: async ({ page, showsDevPanel, showsPushes }, provide) => {
    await page.addInitScript(
      (settings) =>
        Object.entries(settings).forEach(([name, value]) =>
          localStorage.setItem(`dev.${name}`, value),
        ),
      {
        apiPort,
        controlPort,
        hidePanel: showsDevPanel ? '' : 'true',
        hidePushes: showsPushes ? '' : 'true',
      },
    );
    // Without this, saving a source file would hot-reload the app in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));

    await provide(page);

    expect(uncaughtErrors).toEqual([]);
  },

  app: ({ page }, provide) => provide(createApp(page)),

  user: async ({ request, control }, provide) => provide(await signUpUser(request, control)),

  captureScreen: ({ page }, provide) => provide((name) => captureScreen(page, name)),
});

export { expect };
