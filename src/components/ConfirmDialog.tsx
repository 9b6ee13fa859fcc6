import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '@/i18n/common';
import { radii, spacing, useTheme } from '@/theme';

import { Banner } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

type Props = {
  visible: boolean;
  title: string;
  /** Shown above the title. */
  badge?: ReactNode;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows a spinner on the confirm button and blocks cancelling. */
  loading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  visible,
  title,
  badge,
  message,
  confirmLabel,
  cancelLabel = commonText.cancel,
  destructive = false,
  loading = false,
  errorMessage,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  function requestCancel() {
    if (!loading) onCancel();
  }

  return (
    <Overlay animationType="fade" onRequestClose={requestCancel}>
      <Pressable
        aria-hidden
        onPress={requestCancel}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Card testID="confirm-dialog" onAccessibilityEscape={requestCancel} style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {badge ? <View style={styles.badge}>{badge}</View> : null}
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
            {children}
            {errorMessage !== undefined && <Banner tone="loss" message={errorMessage} />}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              loading={loading}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="text" disabled={loading} onPress={onCancel} />
          </View>
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 342,
    flexShrink: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
  },
  badge: { alignSelf: 'flex-start' },
  content: { gap: spacing.md },
  actions: { gap: spacing.xs },
});
