import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceStorage } from '@/stores/device-storage';

import { devicePush } from '../push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const system = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const TARGET = { type: 'signal', refId: 'signal-1' };

function createResponse(data: object = TARGET) {
  return { notification: { request: { identifier: 'push-1', content: { data } } } };
}

function setPermission(granted: boolean) {
  system.requestPermissionsAsync.mockResolvedValue({ granted });
  system.getPermissionsAsync.mockResolvedValue({ granted });
}

beforeEach(() => {
  jest.clearAllMocks();
  deviceStorage.removeItem('push-permission-requested');
  setPermission(true);
  system.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'a1b2' });
  system.getLastNotificationResponse.mockReturnValue(null);
  system.clearLastNotificationResponse.mockImplementation(() =>
    system.getLastNotificationResponse.mockReturnValue(null),
  );
});

describe('register', () => {
  it('returns the device token with its platform', async () => {
    expect(await devicePush.register()).toEqual({ pushToken: 'a1b2', platform: Platform.OS });
  });

  it('returns null when permission is denied', async () => {
    setPermission(false);

    expect(await devicePush.register()).toBeNull();
  });

  it('does not prompt again after a refusal', async () => {
    setPermission(false);

    await devicePush.register();
    await devicePush.register();

    expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('creates the channels that the server names, on Android only', async () => {
    await devicePush.register();

    expect(system.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId)).toEqual(
      Platform.select({ android: ['proposal', 'trade', 'protection'], ios: [] }),
    );
  });
});

describe('onTokenChange', () => {
  it('reports a rotated token and not the registered one', () => {
    const listener = jest.fn();
    devicePush.onTokenChange(listener);
    const [emitToken] = system.addPushTokenListener.mock.lastCall;

    ['a1b2', 'a1b2', 'c3d4'].forEach((data) => emitToken({ type: 'ios', data }));

    expect(listener.mock.calls).toEqual([[{ pushToken: 'c3d4', platform: 'ios' }]]);
  });
});

describe('onOpen', () => {
  const emitResponse = (response: object) =>
    system.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  it('reports the launching tap once when it also arrives as an event', () => {
    const listener = jest.fn();
    system.getLastNotificationResponse.mockReturnValue(createResponse());

    devicePush.onOpen(listener);
    emitResponse(createResponse());

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it('reports the launching tap to the first session only', () => {
    const listeners = [jest.fn(), jest.fn()];
    system.getLastNotificationResponse.mockReturnValue(createResponse());

    listeners.forEach(devicePush.onOpen);

    expect(listeners.map((listener) => listener.mock.calls.length)).toEqual([1, 0]);
  });

  it('ignores a push of an unknown type', () => {
    const listener = jest.fn();
    devicePush.onOpen(listener);

    emitResponse(createResponse({ type: 'newer_type', refId: '1' }));

    expect(listener).not.toHaveBeenCalled();
  });
});
