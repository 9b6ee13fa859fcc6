import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Schemas } from '@/api/types';
import { seasonText } from '@/i18n/season';
import { medalColors } from '@/theme/reward-tokens';

type Props = { badge: Schemas['SeasonBadge']; size: number };

// One to three chevrons, so that colour is not the only difference between badges.
const CHEVRON_PATHS = {
  bronze: 'M7.5 13.5l4.5-3 4.5 3',
  silver: 'M7.5 11.2l4.5-3 4.5 3M7.5 15.2l4.5-3 4.5 3',
  gold: 'M7.5 9.4l4.5-3 4.5 3M7.5 13.2l4.5-3 4.5 3M7.5 17l4.5-3 4.5 3',
};

export function Medal({ badge, size }: Props) {
  return (
    <View accessible role="img" aria-label={seasonText.badges[badge]}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={12} fill={medalColors[badge]} />
        <Path
          d={CHEVRON_PATHS[badge]}
          fill="none"
          stroke={medalColors.mark}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
