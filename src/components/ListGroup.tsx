import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';

type Props = {
  children: ReactNode;
  tone?: Tone;
  /** Omits the card, for rows inside a sheet or another card. */
  plain?: boolean;
  testID?: string;
};

/** Rows with a divider between each pair. */
export function ListGroup({ children, tone, plain = false, testID }: Props) {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider inset />}
        {row}
      </Fragment>
    ));

  if (plain) {
    return (
      <View style={styles.plain} testID={testID}>
        {rows}
      </View>
    );
  }
  return (
    <Card tone={tone} style={styles.card} testID={testID}>
      {rows}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  plain: { marginHorizontal: -spacing.lg },
});
