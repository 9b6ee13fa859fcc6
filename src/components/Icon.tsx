import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';

import { type ColorName, iconSizes, useTheme } from '@/theme';

export type IconName = FeatherIconName;

type Props = { name: IconName; size?: keyof typeof iconSizes; color?: ColorName };

export function Icon({ name, size = 'md', color = 'textSecondary' }: Props) {
  const { colors } = useTheme();
  return <Feather name={name} size={iconSizes[size]} color={colors[color]} aria-hidden />;
}
