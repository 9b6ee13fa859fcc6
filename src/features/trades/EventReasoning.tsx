import type { Schemas } from '@/api/types';
import { Card, Divider, Stat, StatRow, Text } from '@/components';
import { Reasoning } from '@/features/signals/Reasoning';
import { tradesText } from '@/i18n/trades';
import { formatMoney, formatPercent } from '@/lib/format-number';

type Props = { signal: Schemas['EventSignal'] };

export function EventReasoning({ signal }: Props) {
  const text = tradesText.detail;
  return (
    <Card>
      <Text variant="label" color="textSecondary">
        {`${signal.companyName} · ${signal.setupName}`}
      </Text>
      <Reasoning reasoning={signal.reasoning} />
      <Divider />
      <StatRow>
        <Stat label={text.entry} value={formatMoney(signal.entryPrice)} />
        <Stat label={text.stop} value={formatMoney(signal.stopPrice)} />
        <Stat label={text.confidence} value={formatPercent(signal.confidence)} />
      </StatRow>
    </Card>
  );
}
