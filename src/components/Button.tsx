import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type ColorName, opacities, radii, sizes, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Variant = 'primary' | 'secondary' | 'destructive' | 'destructivePrimary' | 'text';
type Palette = { label: ColorName; background?: ColorName; border?: ColorName };

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Ignores presses with no change in appearance, for a period too brief to show. */
  locked?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

const PALETTES: Record<Variant, Palette> = {
  primary: { label: 'onAccent', background: 'accent' },
  secondary: { label: 'text', background: 'panel', border: 'border' },
  destructive: { label: 'loss', background: 'panel', border: 'border' },
  destructivePrimary: { label: 'onAccent', background: 'loss' },
  text: { label: 'accent' },
};

function getPalette(variant: Variant, disabled: boolean): Palette {
  if (!disabled) return PALETTES[variant];
  return { label: 'textSecondary', background: variant === 'text' ? undefined : 'input' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  disabled = false,
  loading = false,
  locked = false,
  accessibilityLabel = label,
  style,
  testID,
}: Props) {
  const { colors } = useTheme();
  const palette = getPalette(variant, disabled);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading || locked}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        (compact || variant === 'text') && styles.compact,
        palette.background && { backgroundColor: colors[palette.background] },
        palette.border && { borderColor: colors[palette.border] },
        pressed && styles.pressed,
        style,
      ]}
    >
      {loading && <ActivityIndicator color={colors[palette.label]} />}
      {!loading && icon && <Icon name={icon} color={palette.label} />}
      <Text weight="semibold" color={palette.label} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: 'transparent',
  },
  compact: { minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  label: { flexShrink: 1 },
});
