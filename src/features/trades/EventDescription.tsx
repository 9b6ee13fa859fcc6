import type { Schemas } from '@/api/types';
import { getAmountColor, Text } from '@/components';
import { formatSignedMoney } from '@/lib/format-number';

// Keeps a line from breaking between an amount and its sign.
const WORD_JOINER = '\u2060';

type Props = { event: Schemas['LogEventResponse'] };

export function EventDescription({ event: { detail, realizedPl } }: Props) {
  return (
    <Text variant="label" color="textSecondary">
      {detail}
      {realizedPl !== null && (
        <>
          {' · '}
          <Text variant="label" color={getAmountColor(realizedPl)} tabular>
            {formatSignedMoney(realizedPl).replace('$', `${WORD_JOINER}$`)}
          </Text>
        </>
      )}
    </Text>
  );
}
