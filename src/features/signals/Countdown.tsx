import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { signalsText } from '@/i18n/signals';
import { formatCountdown } from '@/lib/format-time';
import { useServerTime } from '@/lib/use-server-time';
import { radii, spacing, useTheme } from '@/theme';

type Props = { expiresAt: string };

const WARNING_THRESHOLD_MS = 60_000;

export function Countdown({ expiresAt }: Props) {
  const { colors } = useTheme();
  const remainingMs = Date.parse(expiresAt) - useServerTime(1_000);
  const countdown = formatCountdown(remainingMs);
  const isEnding = remainingMs < WARNING_THRESHOLD_MS;
  const color = isEnding ? 'warning' : 'text';

  return (
    <View
      accessible
      role="timer"
      aria-label={signalsText.timeLeft(countdown)}
      style={[styles.pill, { backgroundColor: isEnding ? colors.warningTint : colors.input }]}
    >
      <Icon name="clock" size="sm" color={color} />
      <Text variant="label" weight="semibold" color={color} tabular>
        {countdown}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
