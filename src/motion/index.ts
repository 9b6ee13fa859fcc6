export { playErrorHaptic, playSelectionHaptic, playThresholdHaptic } from './haptics';
export { durations, springs, timings } from './tokens';
export { useReducedMotion } from 'react-native-reanimated';
