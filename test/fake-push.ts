import type { Push } from '@/services/push';

/** A phone whose permission prompt stays unanswered, so that no registration request is sent. */
export function createIdlePush(): Push {
  const ignoreListener = () => () => {};
  return {
    register: () => new Promise(() => {}),
    onTokenChange: ignoreListener,
    onReceive: ignoreListener,
    onOpen: ignoreListener,
    openSystemSettings: jest.fn(async () => {}),
    dismissNotifications: jest.fn(async () => {}),
  };
}
