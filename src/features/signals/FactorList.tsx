import { StyleSheet } from 'react-native';

import { ListGroup, ListRow, ProgressBar } from '@/components';
import { signalsText } from '@/i18n/signals';
import type { Signal } from '@/query/signals';

type Props = { factors: Signal['factors']; plain?: boolean };

export function FactorList({ factors, plain }: Props) {
  if (factors.length === 0) return null;
  return (
    <ListGroup plain={plain}>
      {factors.map(({ text, direction, strength }) => (
        <ListRow
          key={text}
          title={text}
          subtitle={signalsText.factorDirection[direction]}
          trailing={
            <ProgressBar
              progress={strength}
              label={signalsText.factorStrength}
              color={direction === 'for' ? 'gain' : 'loss'}
              style={styles.bar}
            />
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  bar: { width: '18%' },
});
