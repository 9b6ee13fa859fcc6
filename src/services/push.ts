import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { notificationsText } from '@/i18n/notifications';
import { deviceStorage } from '@/stores/device-storage';

const pushTargetSchema = z.object({
  type: z.enum(['signal', 'fill', 'exit', 'position', 'connection', 'plan']),
  refId: z.string(),
});

/** What a push is about. refId is a signal for "signal", and a position for the next three types. */
export type PushTarget = z.infer<typeof pushTargetSchema>;
export type PushRegistration = { pushToken: string; platform: Schemas['PushPlatform'] };

type Unsubscribe = () => void;

export type Push = {
  /** Asks for permission on the first call of an installation. Resolves to null without it. */
  register: () => Promise<PushRegistration | null>;
  /** Reports a token that replaces the registered one. Subscribe before calling register. */
  onTokenChange: (listener: (registration: PushRegistration) => void) => Unsubscribe;
  /** Reports a push that arrives while the app is in the foreground. */
  onReceive: (listener: (target: PushTarget) => void) => Unsubscribe;
  /** Reports each tap once, including the tap that launched the app. */
  onOpen: (listener: (target: PushTarget) => void) => Unsubscribe;
  openSystemSettings: () => Promise<void>;
  dismissNotifications: () => Promise<void>;
};

const PERMISSION_REQUESTED_KEY = 'push-permission-requested';

async function createAndroidChannels(): Promise<void> {
  for (const [channelId, name] of Object.entries(notificationsText.channelNames)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function requestPermissionOnce(): Promise<boolean> {
  // Android would show its prompt again after a refusal.
  if (deviceStorage.getItem(PERMISSION_REQUESTED_KEY)) {
    return (await Notifications.getPermissionsAsync()).granted;
  }
  const { granted } = await Notifications.requestPermissionsAsync();
  deviceStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return granted;
}

function toRegistration({ type, data }: Notifications.DevicePushToken): PushRegistration {
  return { pushToken: String(data), platform: type === 'android' ? 'android' : 'ios' };
}

function parseTarget({ request }: Notifications.Notification): PushTarget | undefined {
  return pushTargetSchema.safeParse(request.content.data).data;
}

export const devicePush: Push = {
  async register() {
    // Android 13 shows its prompt only once a channel exists.
    if (Platform.OS === 'android') await createAndroidChannels();
    if (!(await requestPermissionOnce())) return null;
    return toRegistration(await Notifications.getDevicePushTokenAsync());
  },

  onTokenChange(listener) {
    let previousToken: unknown;
    // The event also fires for each token that register() reads.
    const subscription = Notifications.addPushTokenListener((token) => {
      if (previousToken && token.data !== previousToken) listener(toRegistration(token));
      previousToken = token.data;
    });
    return () => subscription.remove();
  },

  onReceive(listener) {
    // Without a handler, the system hides a push that arrives in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const target = parseTarget(notification);
      if (target) listener(target);
    });
    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },

  onOpen(listener) {
    let lastIdentifier: string | undefined;

    // The launching tap can arrive both as an event and as the stored last response.
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      if (notification.request.identifier === lastIdentifier) return;
      lastIdentifier = notification.request.identifier;
      const target = parseTarget(notification);
      if (target) listener(target);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  openSystemSettings: () => Linking.openSettings(),

  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
};
