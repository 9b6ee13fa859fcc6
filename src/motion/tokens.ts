import { Easing, ReduceMotion } from 'react-native-reanimated';

export const durations = { fast: 160, standard: 260, pulse: 900 } as const;

const easing = Easing.out(Easing.cubic);

// With the system's reduced-motion setting on, these animations jump to their end value.
const reduceMotion = ReduceMotion.System;

export const timings = {
  fast: { duration: durations.fast, easing, reduceMotion },
  standard: { duration: durations.standard, easing, reduceMotion },
  pulse: { duration: durations.pulse, reduceMotion },
} as const;

export const springs = {
  reset: { damping: 26, stiffness: 300, mass: 0.9, reduceMotion },
} as const;
