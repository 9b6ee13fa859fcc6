import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatMoney, formatSignedMoney, type Numeric } from '@/lib/format-number';

import { type Mode, ModeBadge } from './ModeBadge';
import { getAmountColor } from './SignedAmount';
import { SplitRow } from './SplitRow';
import { Text } from './Text';

type Props = {
  label: string;
  amount: Numeric;
  /** Shows the amount as a gain or a loss. */
  signed?: boolean;
  /** A string, or nested Text elements. */
  caption?: ReactNode;
  mode?: Mode;
  testID?: string;
};

/** The main amount of a screen or a card. It shrinks to stay on one line. */
export function KeyFigure({ label, amount, signed = false, caption, mode, testID }: Props) {
  return (
    <View accessible testID={testID}>
      <SplitRow>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        {mode && <ModeBadge mode={mode} />}
      </SplitRow>
      <Text
        variant="display"
        color={signed ? getAmountColor(amount) : 'text'}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {signed ? formatSignedMoney(amount) : formatMoney(amount)}
      </Text>
      {caption ? <Text color="textSecondary">{caption}</Text> : null}
    </View>
  );
}
