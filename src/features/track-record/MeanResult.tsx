import { SignedAmount, Text } from '@/components';
import { trackRecordText } from '@/i18n/track-record';

const REFERENCE_RISK_DOLLARS = 100;

/** Shows `netR`, a multiple of the amount risked, in dollars. */
export function MeanResult({ netR }: { netR: number }) {
  return (
    <Text variant="label" color="textSecondary">
      <SignedAmount amount={netR * REFERENCE_RISK_DOLLARS} variant="label" weight="semibold" />{' '}
      {trackRecordText.record.perRisk(REFERENCE_RISK_DOLLARS)}
    </Text>
  );
}
