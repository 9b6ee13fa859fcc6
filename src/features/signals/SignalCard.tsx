import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  type AccessibilityActionEvent,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Card, Icon, type IconName, SplitRow, Text } from '@/components';
import { signalsText } from '@/i18n/signals';
import { formatMoney } from '@/lib/format-number';
import type { Decision, Signal } from '@/query/signals';
import { opacities, radii, sizes, spacing } from '@/theme';

import { ConfidenceMeter } from './ConfidenceMeter';
import { Countdown } from './Countdown';
import { FactorList } from './FactorList';
import { Reasoning } from './Reasoning';
import { SignalHeading } from './SignalHeading';
import { SignalPrices } from './SignalPrices';

type Props = {
  signal: Signal;
  /** The decisions offered as accessibility actions. */
  decisions: Decision[];
  onDecide: (decision: Decision) => void;
};

// The chart grows into the height that the card's text and any banners leave.
const MIN_CHART_HEIGHT = 96;
const NARROW_WINDOW_WIDTH = 360;

export function SignalCard({ signal, decisions, onDecide }: Props) {
  const navigation = useNavigation();
  const { width: windowWidth } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);

  function openDetail() {
    navigation.navigate('SignalDetail', { signalId: signal.id });
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const decision = decisions.find((name) => name === actionName);
    if (decision) onDecide(decision);
    if (actionName === 'activate') openDetail();
  }

  const tapGesture = Gesture.Tap()
    .maxDistance(spacing.sm)
    .runOnJS(true)
    .onStart(() => openDetail());

  return (
    <Card style={[styles.card, windowWidth < NARROW_WINDOW_WIDTH && styles.narrowCard]}>
      <GestureDetector gesture={tapGesture}>
        <View
          accessible
          testID="signal-summary"
          accessibilityActions={[
            { name: 'activate' },
            ...decisions.map((name) => ({ name, label: signalsText[name] })),
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          style={styles.summary}
        >
          <SignalHeading
            title={signal.symbol}
            subtitleParts={[signal.companyName, signal.setupName]}
            isSample={signal.isSample}
            trailing={<Countdown expiresAt={signal.expiresAt} />}
          />
          <SplitRow>
            <Text variant="title">{signalsText.buyShares(signal.qty)}</Text>
            <Text color="textSecondary">
              {signalsText.approximateCost(formatMoney(signal.cost, 0))}
            </Text>
          </SplitRow>
          <SignalPrices signal={signal} chartHeight={MIN_CHART_HEIGHT} grows />
          <ConfidenceMeter confidence={signal.confidence} />
          <Text>{signal.headline}</Text>
        </View>
      </GestureDetector>
      <SplitRow>
        <CardLink
          label={signalsText.why}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <CardLink label={signalsText.details} icon="chevron-right" onPress={openDetail} />
      </SplitRow>
      {isExpanded && (
        <View style={styles.explanation}>
          <Reasoning reasoning={signal.reasoning} omitsHeadline />
          <FactorList factors={signal.factors} plain />
          <Text variant="label" color="textSecondary">
            {signalsText.confidenceMeaning}
          </Text>
        </View>
      )}
    </Card>
  );
}

type CardLinkProps = { label: string; icon: IconName; expanded?: boolean; onPress: () => void };

function CardLink({ label, icon, expanded, onPress }: CardLinkProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={expanded}
      onPress={onPress}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Text weight="semibold" color="accent">
        {label}
      </Text>
      <Icon name={icon} color="accent" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingBottom: spacing.xs, borderRadius: radii.sheet },
  narrowCard: { paddingHorizontal: spacing.md },
  summary: { flexGrow: 1, gap: spacing.md },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  pressed: { opacity: opacities.pressed },
  explanation: { gap: spacing.xs, paddingBottom: spacing.md },
});
