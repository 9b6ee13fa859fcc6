import { Pressable, StyleSheet, View } from 'react-native';

import { opacities, radii, sizes, spacing, type Tone, tones, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = {
  /** Emphasised text before the message. */
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  testID?: string;
};

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = 'alert-circle',
  action,
  testID,
}: Props) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      testID={testID}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="label" color={foreground} style={styles.text}>
        {title !== undefined && (
          <Text variant="label" weight="semibold" color={foreground}>
            {title}
          </Text>
        )}
        {title !== undefined && message !== undefined && ' · '}
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text
            variant="label"
            weight="semibold"
            color={foreground}
            align="center"
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.banner,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
  pressed: { opacity: opacities.pressed },
});
