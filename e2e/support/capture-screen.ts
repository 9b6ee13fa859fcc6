import type { Page, ViewportSize } from '@playwright/test';

// The last entries are the defaults, so a test continues as it was before the capture.
export const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
// Reanimated animates from JavaScript, where Playwright cannot fast-forward it.
const SETTLE_DURATION_MS = 400;

/** Writes screenshots/<size>-<scheme>/<name>.png for each colour scheme. */
export async function captureViewport(page: Page, name: string, viewport: ViewportSize) {
  await page.setViewportSize(viewport);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    const directory = `screenshots/${viewport.width}x${viewport.height}-${colorScheme}`;
    await page.screenshot({ path: `${directory}/${name}.png` });
  }
}

export async function captureScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) await captureViewport(page, name, viewport);
}
