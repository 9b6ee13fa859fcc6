import { Circle, G } from 'react-native-svg';

import { onboardingText } from '@/i18n/onboarding';
import { useTheme } from '@/theme';

import { Canvas, Caption, Panel, PriceLevel, Stroke, Tag } from './illustration-parts';

const text = onboardingText.illustration;

function UnselectedSymbol({ y, pricePath }: { y: number; pricePath: string }) {
  return (
    <G transform={`translate(28 ${y})`}>
      <Panel x={0} y={0} width={264} height={56} />
      <Stroke path="M22 21h36" color="border" width={9} />
      <Stroke path="M21 37h62" color="input" width={7} />
      <Stroke path={pricePath} color="border" />
    </G>
  );
}

export function ScanIllustration() {
  const { colors } = useTheme();
  return (
    <Canvas>
      <UnselectedSymbol y={8} pricePath="M150 26l12 5 12-7 12 8 12-3 12 6 12-5 12 4 12-2" />
      <Panel x={6} y={76} width={308} height={148} highlighted />
      <Circle cx={44} cy={124} r={20} fill={colors.accent} />
      <Stroke path="M45 114l-10 12h9l-1 8 10-12h-9z" color="onAccent" width={1.75} />
      <Caption x={74} y={122} text={text.symbol} variant="title" />
      <Caption x={74} y={141} text={text.setup} variant="label" color="textSecondary" />
      <PriceLevel startX={164} endX={298} y={130} color="accent" />
      <Stroke
        path="M164 154l10-12 9 8 11-16 10 14 9-7 10 9 11-16 8 6 12-21 8 5 12-19 7 4 11-11"
        color="text"
      />
      <Circle cx={292} cy={98} r={9} fill={colors.accentTint} />
      <Circle cx={292} cy={98} r={4} fill={colors.accent} />
      {text.reasons.map((reason, index) => (
        <Tag key={reason} x={24 + index * 140} y={194} width={132} text={reason} tone="accent" />
      ))}
      <UnselectedSymbol y={236} pricePath="M150 22l12 7 12-4 12 7 12-6 12 3 12-4 12 9 12-3" />
    </Canvas>
  );
}
