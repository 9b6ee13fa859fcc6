import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';

import { type ColorName, iconSizes, useTheme } from '@/theme';

export type IconName = FeatherIconName;

type Props = { name: IconName; size?: keyof typeof iconSizes; color?: ColorName };

export function Icon({ name, size = 'md', color = 'textSecondary' }: Props) {
  const { colors } = useTheme();
  // The glyph is empty until its font has loaded; minWidth keeps the layout still meanwhile.
  return (
    <Feather
      style={{ minWidth: iconSizes[size] }}
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
      aria-hidden
    />
  );
}
