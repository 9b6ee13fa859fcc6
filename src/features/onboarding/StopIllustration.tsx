import { Circle } from 'react-native-svg';

import { onboardingText } from '@/i18n/onboarding';
import { useTheme } from '@/theme';

import { Canvas, Caption, Panel, PriceLevel, Stroke, Tag } from './illustration-parts';

const text = onboardingText.illustration;

export function StopIllustration() {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Panel x={6} y={14} width={308} height={226} />
      <PriceLevel startX={24} endX={296} y={92} color="accent" />
      <Tag x={24} y={92} width={52} text={text.entry} tone="accent" />
      <Stroke
        path="M24 152l14-12 12 7 16-22 12 8 16-24 10 5 14-22 16-22 12 10 16-30 14 18 12-6 16 34 12-8 16 26 14-14 12 5 16-27 8 4 10-8"
        color="text"
      />
      <Circle cx={118} cy={92} r={5} fill={colors.accent} stroke={colors.panel} strokeWidth={2} />
      <Circle cx={292} cy={74} r={4} fill={colors.text} />
      <PriceLevel startX={24} endX={296} y={180} color="loss" />
      <Tag x={246} y={180} width={50} text={text.stop} tone="loss" />
      <Panel x={48} y={212} width={224} height={72} />
      <Circle cx={86} cy={248} r={20} fill={colors.gainTint} />
      <Stroke path="M86 258s8-4 8-10v-7l-8-3-8 3v7c0 6 8 10 8 10z" color="gain" width={1.75} />
      <Caption x={118} y={245} text={text.stopStatus} variant="heading" />
      <Caption x={118} y={264} text={text.stopLocation} variant="label" color="textSecondary" />
    </Canvas>
  );
}
