import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

type Props = { size?: number };

export function Logo({ size = 56 }: Props) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 56 56" aria-hidden>
      <Rect width={56} height={56} rx={16} fill={colors.accent} />
      <Path
        d="M16.5 29 24 36.5 39.5 20.5"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={4.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
