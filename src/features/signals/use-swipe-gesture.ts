import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playThresholdHaptic, springs, timings, useReducedMotion } from '@/motion';
import type { Decision } from '@/query/signals';

type Options = {
  isEnabled: boolean;
  /** The decisions that remove the card on release. After any other it springs back. */
  immediateDecisions: Decision[];
  /** Moves the card off the screen, and back again when it returns to null. */
  sentDecision: Decision | null;
  onRelease: (decision: Decision) => void;
};

const THRESHOLD_WIDTH_FRACTION = 0.35;
const EXIT_WIDTH_FRACTION = 1.3;
/** The first axis on which the finger travels this far decides between a swipe and a scroll. */
const ACTIVATION_DISTANCE = 12;
const TILT_DEGREES_PER_WIDTH = 10;
/** Lowers a tilted card, so that the scroll view does not clip its raised corner. */
const DROP_PER_DEGREE = 3;

function getDecisionAt(translationX: number, width: number): Decision | null {
  'worklet';
  if (Math.abs(translationX) < width * THRESHOLD_WIDTH_FRACTION) return null;
  return translationX > 0 ? 'approve' : 'skip';
}

/** Animates to the side of `decision`, or back to the centre when it is null. */
function createReleaseAnimation(decision: Decision | null, width: number): number {
  'worklet';
  if (decision === null) return withSpring(0, springs.reset);
  const direction = decision === 'approve' ? 1 : -1;
  return withTiming(direction * width * EXIT_WIDTH_FRACTION, timings.standard);
}

/** Runs on the UI thread through shared values, so a drag causes no React render. */
export function useSwipeGesture({
  isEnabled,
  immediateDecisions,
  sentDecision,
  onRelease,
}: Options) {
  const { width } = useWindowDimensions();
  const tiltDegrees = useReducedMotion() ? 0 : TILT_DEGREES_PER_WIDTH;
  const translateX = useSharedValue(0);
  const activeDecision = useSharedValue<Decision | null>(null);

  useEffect(() => {
    if (sentDecision === null) return undefined;
    translateX.set(createReleaseAnimation(sentDecision, width));
    return () => translateX.set(createReleaseAnimation(null, width));
  }, [sentDecision, translateX, width]);

  const gesture = Gesture.Pan()
    .withTestId('signal-swipe')
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      translateX.set(translationX);
      const decision = getDecisionAt(translationX, width);
      if (decision && decision !== activeDecision.get()) scheduleOnRN(playThresholdHaptic);
      activeDecision.set(decision);
    })
    .onEnd(({ translationX }, isSuccessful) => {
      const decision = isSuccessful ? getDecisionAt(translationX, width) : null;
      const isExiting = decision !== null && immediateDecisions.includes(decision);
      translateX.set(createReleaseAnimation(isExiting ? decision : null, width));
      activeDecision.set(null);
      if (decision) scheduleOnRN(onRelease, decision);
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: Math.abs(translateX.get() / width) * tiltDegrees * DROP_PER_DEGREE },
      { rotate: `${(translateX.get() / width) * tiltDegrees}deg` },
    ],
  }));

  return { gesture, dragStyle, activeDecision };
}
