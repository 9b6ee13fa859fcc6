import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { signalsText } from '@/i18n/signals';
import { timings } from '@/motion';
import type { Decision, Signal } from '@/query/signals';

import { SignalCard } from './SignalCard';
import { SwipeHint } from './SwipeHint';
import { useAllowedDecisions } from './use-allowed-decisions';
import { needsConfirmation } from './use-decision-flow';
import { useInputLock } from './use-input-lock';
import { useSwipeGesture } from './use-swipe-gesture';

type Props = {
  signal: Signal;
  sentDecision: Decision | null;
  onDecide: (signal: Signal, decision: Decision) => void;
};

/** The size of the card behind the top one, from which a new top card grows. */
export const BACK_CARD_SCALE = 0.92;

const DECISIONS: Decision[] = ['approve', 'skip'];

function useEnteringStyle() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, timings.standard)), [progress]);
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [BACK_CARD_SCALE, 1]) }],
  }));
}

function getApproveHint(signal: Signal, isAllowed: boolean) {
  if (!isAllowed)
    return { label: signalsText.connectToApprove, icon: 'link', color: 'textSecondary' } as const;
  const label = needsConfirmation(signal, 'approve')
    ? signalsText.releaseToReview
    : signalsText.releaseToApprove;
  return { label, icon: 'check', color: 'accent' } as const;
}

/** Render with the signal's id as the key, so that a drag never carries over to another signal. */
export function SwipeableCard({ signal, sentDecision, onDecide }: Props) {
  const allowedDecisions = useAllowedDecisions(signal);
  const isLocked = useInputLock() || sentDecision !== null;
  const decisions = isLocked ? [] : DECISIONS.filter((decision) => allowedDecisions[decision]);
  const enteringStyle = useEnteringStyle();

  function handleDecision(decision: Decision) {
    if (decisions.includes(decision)) onDecide(signal, decision);
  }

  const { gesture, dragStyle, activeDecision } = useSwipeGesture({
    isEnabled: decisions.length > 0,
    immediateDecisions: decisions.filter((decision) => !needsConfirmation(signal, decision)),
    sentDecision,
    onRelease: handleDecision,
  });

  return (
    <Animated.View style={[styles.growing, enteringStyle]}>
      <GestureDetector gesture={gesture}>
        <Animated.View testID="signal-card" style={[styles.growing, dragStyle]}>
          <SignalCard signal={signal} decisions={decisions} onDecide={handleDecision} />
          <SwipeHint
            decision="approve"
            activeDecision={activeDecision}
            {...getApproveHint(signal, allowedDecisions.approve)}
          />
          <SwipeHint
            decision="skip"
            activeDecision={activeDecision}
            label={signalsText.releaseToSkip}
            icon="x"
            color="text"
          />
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
