import type { Page } from '@playwright/test';

// The last entries are the defaults, so a test continues as it was before the capture.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
// Reanimated animates from JavaScript, where Playwright cannot fast-forward it.
const SETTLE_DURATION_MS = 400;

/** Writes screenshots/<size>-<scheme>/<name>.png for each size and colour scheme. */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      const directory = `screenshots/${viewport.width}x${viewport.height}-${colorScheme}`;
      await page.screenshot({ path: `${directory}/${name}.png` });
    }
  }
}
