import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, type Tone, tones, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: 'md' | 'xl'; iconColor?: ColorName };

export function IconCircle({ icon, tone = 'neutral', size = 'md', iconColor }: Props) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.circle, styles[size], { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size} color={iconColor ?? foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  md: { width: 36, height: 36 },
  xl: { width: 72, height: 72 },
});
