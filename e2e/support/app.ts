import { expect, type Locator, type Page } from '@playwright/test';

import type { User } from './user';

export type App = ReturnType<typeof createApp>;

/** Actions in the app's interface that many tests share. */
export function createApp(page: Page) {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true }).last();

  return {
    /** Matches the topmost button, because a sheet can repeat a label of the screen beneath it. */
    getButton,

    tapButton: (name: string) => getButton(name).click(),

    fillField: (label: string, value: string) =>
      page.getByLabel(label, { exact: true }).fill(value),

    openTab: (name: 'Today' | 'Positions' | 'Signals' | 'Trades') =>
      page.getByRole('tab', { name }).click(),

    /** Launches the app with the user's session stored, at the deep link path. */
    async launchAs(user: User, path = '/today') {
      await page.addInitScript((token) => {
        // The script runs on every load, and must not undo a later sign-out.
        if (sessionStorage.getItem(token)) return;
        sessionStorage.setItem(token, 'stored');
        localStorage.setItem('dev.session-token', token);
        const preferences = { state: { hasAcceptedDisclosure: true }, version: 0 };
        localStorage.setItem('mmkv.default\\preferences', JSON.stringify(preferences));
      }, user.token);
      await page.goto(path);
    },

    /** Launches a fresh install and accepts the disclosure, which leads to Sign-in. */
    async launchAtSignIn() {
      await page.goto('/');
      await getButton('Skip').click();
      await page.getByRole('checkbox', { name: 'I understand' }).click();
      await getButton('Continue').click();
    },

    async signIn({ email, password }: Pick<User, 'email' | 'password'>) {
      await getButton('Sign in').click();
      await this.fillField('Email', email);
      await this.fillField('Password', password);
      await getButton('Sign in').click();
    },

    /** Taps the button that opens the brokerage's authorisation page, and answers that page. */
    async authorizeBrokerage(buttonName: string, decision: 'Allow' | 'Deny' = 'Allow') {
      const popupPromise = page.waitForEvent('popup');
      await getButton(buttonName).click();
      const popup = await popupPromise;
      await popup.getByRole('button', { name: decision }).click({ noWaitAfter: true });
    },

    async swipeCard(card: Locator, direction: 'left' | 'right', { isEnabled = true } = {}) {
      // The gesture handler applies its configuration asynchronously, and sets this style then.
      if (isEnabled) await expect(card).toHaveCSS('touch-action', 'none');
      await card.hover({ trial: true });
      const { x, y, width } = (await card.boundingBox())!;
      const [startFraction, endFraction] = direction === 'right' ? [0.15, 0.9] : [0.85, 0.1];
      await page.mouse.move(x + width * startFraction, y + 100);
      await page.mouse.down();
      await page.mouse.move(x + width * endFraction, y + 100, { steps: 12 });
      await page.mouse.up();
    },
  };
}
