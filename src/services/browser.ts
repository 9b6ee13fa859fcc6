import * as WebBrowser from 'expo-web-browser';

export interface Browser {
  /** Resolves with the URL that redirected to returnUrl, or null if the sheet closed first. */
  openAuthSession(authorizationUrl: string, returnUrl: string): Promise<string | null>;
  openPage(url: string): Promise<void>;
}

export const systemBrowser: Browser = {
  async openAuthSession(authorizationUrl, returnUrl) {
    const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, returnUrl);
    return result.type === 'success' ? result.url : null;
  },

  async openPage(url) {
    await WebBrowser.openBrowserAsync(url);
  },
};
