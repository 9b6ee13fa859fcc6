import { Circle, G, Rect } from 'react-native-svg';

import { onboardingText } from '@/i18n/onboarding';
import { useTheme } from '@/theme';

import { Canvas, Caption, Panel, PriceLevel, Stroke, Tag } from './illustration-parts';

const text = onboardingText.illustration;

export function SwipeIllustration() {
  const { colors } = useTheme();
  return (
    <Canvas>
      <G transform="rotate(-5 140 280)">
        <Panel x={52} y={30} width={190} height={226} />
      </G>
      <G transform="translate(86 8) rotate(6)">
        <Panel x={0} y={0} width={200} height={244} highlighted />
        <Caption x={18} y={38} text={text.symbol} variant="title" />
        <Caption x={18} y={58} text={text.order} variant="label" color="textSecondary" />
        <Tag x={140} y={31} width={44} text={text.timeLeft} tone="neutral" />
        <PriceLevel startX={18} endX={184} y={86} color="accent" />
        <Stroke
          path="M18 148l12-12 10 6 14-18 10 8 12-5 12-17 12 12 12-4 12 7 14-20 10 4 14-17 8 3 10-9"
          color="text"
        />
        <Circle cx={180} cy={86} r={4} fill={colors.text} />
        <PriceLevel startX={18} endX={184} y={166} color="loss" />
        <Stroke path="M22 192h156M22 208h120M22 224h72" color="input" width={7} />
      </G>
      <Circle cx={36} cy={258} r={24} fill={colors.panel} stroke={colors.border} />
      <Stroke path="M30 252l12 12m0-12l-12 12" color="textSecondary" />
      <Rect x={176} y={234} width={136} height={48} rx={24} fill={colors.accent} />
      <Stroke path="M196 258l5 5 11-11" color="onAccent" />
      <Caption x={222} y={264} text={text.approve} variant="heading" color="onAccent" />
    </Canvas>
  );
}
