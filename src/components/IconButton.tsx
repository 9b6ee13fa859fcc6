import { Pressable, StyleSheet } from 'react-native';

import { opacities, sizes, type Tone, tones } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';

type Props = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  tone?: Tone;
  disabled?: boolean;
  testID?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  tone = 'neutral',
  disabled = false,
  testID,
}: Props) {
  const iconColor = tone === 'neutral' ? 'text' : tones[tone].foreground;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {variant === 'filled' ? (
        <IconCircle icon={icon} tone={tone} iconColor={iconColor} />
      ) : (
        <Icon name={icon} size="lg" color={iconColor} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
