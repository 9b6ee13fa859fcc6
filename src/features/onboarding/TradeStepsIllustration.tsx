import { Circle, G } from 'react-native-svg';

import { onboardingText } from '@/i18n/onboarding';
import { type ColorName, tones, useTheme } from '@/theme';

import { Canvas, Caption, Panel, Stroke } from './illustration-parts';

const text = onboardingText.illustration;

const RING_RADII = [96, 136, 176, 216, 256];
// Each iconPath is relative to the centre of its circle.
const STEPS = [
  {
    title: text.proposal,
    subtitle: text.proposalDetail,
    tone: 'accent',
    iconPath: 'M1-9l-8 11h7l-1 7 8-11h-7z',
    transform: 'translate(22 34) rotate(-3)',
  },
  {
    title: text.approval,
    subtitle: text.approvalDetail,
    tone: 'solid',
    iconPath: 'M-7 0l5 5 9-10',
    transform: 'translate(58 112) rotate(2)',
  },
  {
    title: text.stopStatus,
    subtitle: text.stopLocation,
    tone: 'gain',
    iconPath: 'M0-9l7 3v6c0 5-7 9-7 9s-7-4-7-9v-6z',
    transform: 'translate(30 206) rotate(-2)',
  },
] as const;

export function TradeStepsIllustration({ ringColor }: { ringColor: ColorName }) {
  const { colors } = useTheme();
  return (
    <Canvas>
      <G fill="none" stroke={colors[ringColor]} strokeOpacity={0.2}>
        {RING_RADII.map((radius) => (
          <Circle key={radius} cx={160} cy={150} r={radius} />
        ))}
      </G>
      {STEPS.map(({ title, subtitle, tone, iconPath, transform }) => (
        <G key={title} transform={transform}>
          <Panel x={0} y={0} width={242} height={68} />
          <G transform="translate(34 34)">
            <Circle r={20} fill={colors[tones[tone].background]} />
            <Stroke path={iconPath} color={tones[tone].foreground} />
          </G>
          <Caption x={66} y={31} text={title} variant="heading" />
          <Caption x={66} y={50} text={subtitle} variant="label" color="textSecondary" />
        </G>
      ))}
    </Canvas>
  );
}
