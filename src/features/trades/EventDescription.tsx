import type { Schemas } from '@/api/types';
import { SignedAmount, Text } from '@/components';

type Props = { event: Schemas['LogEventResponse'] };

export function EventDescription({ event }: Props) {
  return (
    <Text variant="label" color="textSecondary">
      {event.detail}
      {event.realizedPl !== null && (
        <>
          {' · '}
          <SignedAmount variant="label" amount={event.realizedPl} />
        </>
      )}
    </Text>
  );
}
