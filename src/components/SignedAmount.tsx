import {
  formatSignedMoney,
  formatSignedPercent,
  getRoundedSign,
  type Numeric,
} from '@/lib/format-number';
import type { ColorName } from '@/theme';

import { Text, type Props as TextProps } from './Text';

type Props = Omit<TextProps, 'color' | 'children'> & {
  amount: Numeric;
  /** Appended as a percentage in parentheses. */
  fraction?: Numeric | null;
};

export function getAmountColor(amount: Numeric): ColorName {
  const sign = getRoundedSign(amount);
  if (sign === 0) return 'text';
  return sign > 0 ? 'gain' : 'loss';
}

export function SignedAmount({ amount, fraction = null, ...textProps }: Props) {
  const percentSuffix = fraction === null ? '' : ` (${formatSignedPercent(fraction)})`;
  return (
    <Text color={getAmountColor(amount)} tabular {...textProps}>
      {formatSignedMoney(amount) + percentSuffix}
    </Text>
  );
}
