import type { ConfigContext, ExpoConfig } from 'expo/config';

function readApiBaseUrl(): string {
  const apiBaseUrl = process.env.API_BASE_URL?.trim() ?? '';
  // Expo sets NODE_ENV to "production" for exports and release builds. A development build
  // needs no URL, because it loads its JavaScript and settings from the dev/ project.
  if (process.env.NODE_ENV === 'production' && !apiBaseUrl.startsWith('https://')) {
    throw new Error(
      `A production build requires API_BASE_URL to be an https:// URL; received "${apiBaseUrl}".`,
    );
  }
  return apiBaseUrl.replace(/\/+$/, '');
}

export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    extra: { apiBaseUrl: readApiBaseUrl() },
  };
}
