import { StyleSheet, View } from 'react-native';

import { Button } from '@/components';
import { signalsText } from '@/i18n/signals';
import type { Decision, Signal } from '@/query/signals';
import { spacing } from '@/theme';

import { useAllowedDecisions } from './use-allowed-decisions';
import { useInputLock } from './use-input-lock';

type Props = {
  signal: Signal | undefined;
  onDecide: (signal: Signal, decision: Decision) => void;
  /** The decision whose request is in flight. */
  loadingDecision?: Decision;
  locked?: boolean;
};

/** Render with the signal's id as the key, which restarts the input lock for each signal. */
export function DecisionButtons({ signal, onDecide, loadingDecision, locked = false }: Props) {
  const allowedDecisions = useAllowedDecisions(signal);
  const isInputLocked = useInputLock();

  function getButtonProps(decision: Decision) {
    return {
      label: signalsText[decision],
      disabled: !allowedDecisions[decision],
      loading: loadingDecision === decision,
      locked: locked || isInputLocked || loadingDecision !== undefined,
      onPress: () => signal && onDecide(signal, decision),
      style: styles.button,
    };
  }

  return (
    <View style={styles.row}>
      <Button icon="x" variant="secondary" {...getButtonProps('skip')} />
      <Button icon="check" {...getButtonProps('approve')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
