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
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, Icon, type IconName, Text } from '@/components';
import { signalsText } from '@/i18n/signals';
import { formatMoney } from '@/lib/format-number';
import type { Decision, Signal } from '@/query/signals';
import { opacities, radii, sizes, spacing } from '@/theme';

import { ConfidenceMeter } from './ConfidenceMeter';
import { Countdown } from './Countdown';
import { FactorList } from './FactorList';
import { SignalHeading } from './SignalHeading';
import { SignalPrices } from './SignalPrices';

type Props = {
  signal: Signal;
  /** The decisions offered as accessibility actions. */
  decisions: Decision[];
  onDecide: (decision: Decision) => void;
};

// The chart takes the height that the header, the card's text, the buttons and the tabs leave.
const HEIGHT_WITHOUT_CHART = 624;
const MIN_CHART_HEIGHT = 96;
const MAX_CHART_HEIGHT = 220;
const NARROW_WINDOW_WIDTH = 360;

export function SignalCard({ signal, decisions, onDecide }: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const availableHeight = windowHeight - insets.top - insets.bottom - HEIGHT_WITHOUT_CHART;
  const chartHeight = Math.min(MAX_CHART_HEIGHT, Math.max(MIN_CHART_HEIGHT, availableHeight));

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
          <View style={styles.row}>
            <Text variant="title">{signalsText.buyShares(signal.qty)}</Text>
            <Text color="textSecondary">
              {signalsText.approximateCost(formatMoney(signal.cost, 0))}
            </Text>
          </View>
          <SignalPrices signal={signal} chartHeight={chartHeight} />
          <ConfidenceMeter confidence={signal.confidence} />
          <Text>{isExpanded ? signal.reasoning : signal.headline}</Text>
        </View>
      </GestureDetector>
      <View style={styles.row}>
        <CardLink
          label={signalsText.why}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <CardLink label={signalsText.details} icon="chevron-right" onPress={openDetail} />
      </View>
      {isExpanded && (
        <View style={styles.explanation}>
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
  card: { gap: 0, paddingBottom: spacing.xs, borderRadius: radii.sheet },
  narrowCard: { paddingHorizontal: spacing.md },
  summary: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  pressed: { opacity: opacities.pressed },
  explanation: { gap: spacing.xs, paddingBottom: spacing.md },
});
