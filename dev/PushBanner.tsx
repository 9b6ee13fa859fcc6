import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, IconButton, Logo, Text } from '@/components';
import { shadows, spacing } from '@/theme';

import {
  collectServerPushes,
  hideNotification,
  openNotification,
  useNotificationStore,
} from './push.fake';

const POLL_INTERVAL_MS = 1_000;
const DISPLAY_DURATION_MS = 6_000;
const LOGO_SIZE = 36;

/** Stands in for the system's notification banner. */
export function PushBanner() {
  const insets = useSafeAreaInsets();
  const notification = useNotificationStore((state) => state.notification);

  useEffect(() => {
    // A failed poll means that the phone is offline; its pushes wait at the gateway.
    const timer = setInterval(() => void collectServerPushes().catch(() => {}), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(hideNotification, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <Card style={[styles.banner, { top: insets.top + spacing.sm }]}>
      <Pressable
        role="button"
        testID="push-banner"
        onPress={() => openNotification(notification)}
        style={styles.content}
      >
        <Logo size={LOGO_SIZE} />
        <View style={styles.text}>
          <Text weight="semibold">{notification.title}</Text>
          <Text variant="label" numberOfLines={4}>
            {notification.body}
          </Text>
        </View>
      </Pressable>
      <IconButton icon="x" variant="plain" label="Dismiss push" onPress={hideNotification} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 0,
    padding: 0,
    boxShadow: shadows.overlay,
  },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingRight: 0 },
  text: { flex: 1 },
});
