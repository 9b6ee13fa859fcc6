import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { type ColorName, opacities, sizes, spacing, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

type Props = {
  title: string;
  titleColor?: ColorName;
  /** A string, or nested Text elements with the label variant. */
  subtitle?: ReactNode;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true when `onPress` is set. */
  showChevron?: boolean;
  disabled?: boolean;
  testID?: string;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconTone,
  leading,
  value,
  trailing,
  onPress,
  showChevron = onPress !== undefined,
  disabled = false,
  testID,
}: Props) {
  const { colors } = useTheme();
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={iconTone} />}
      {leading}
      <View style={styles.text}>
        <Text weight="medium" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <Text variant="label" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {showChevron && <Icon name="chevron-right" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.input },
        disabled && styles.disabled,
      ]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
  disabled: { opacity: opacities.disabled },
});
