import type { Browser } from '@/services/browser';

const POLL_INTERVAL_MS = 100;

function readPopupUrl(popup: Window): string {
  try {
    return popup.location.href;
  } catch {
    // The location of a cross-origin page, such as the authorisation page, is unreadable.
    return '';
  }
}

/** A popup window in place of the system browser sheet. */
export const webBrowser: Browser = {
  async openAuthSession(authorizationUrl, returnUrl) {
    const popup = window.open(authorizationUrl, '_blank', 'width=420,height=680');
    if (!popup) throw new Error('The browser blocked the authorisation popup.');
    while (!popup.closed) {
      const popupUrl = readPopupUrl(popup);
      if (popupUrl.startsWith(returnUrl)) {
        popup.close();
        return popupUrl;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return null;
  },

  openPage(url) {
    window.open(url, '_blank');
    return Promise.resolve();
  },
};
