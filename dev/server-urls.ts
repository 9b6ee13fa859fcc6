import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The computer that serves this bundle also runs the server, so a phone finds both. */
function getServerHost(): string {
  if (Platform.OS === 'web') return location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

/** End-to-end tests set these to point one running bundler at their own server. */
export function readBrowserSetting(
  name: 'apiPort' | 'controlPort' | 'hidePanel' | 'hidePushes',
): string | null {
  return Platform.OS === 'web' ? localStorage.getItem(`dev.${name}`) : null;
}

const apiPort = readBrowserSetting('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT ?? '8000';
const controlPort =
  readBrowserSetting('controlPort') ?? process.env.EXPO_PUBLIC_CONTROL_PORT ?? '8001';

export const apiBaseUrl = `http://${getServerHost()}:${apiPort}`;
export const controlBaseUrl = `http://${getServerHost()}:${controlPort}`;
