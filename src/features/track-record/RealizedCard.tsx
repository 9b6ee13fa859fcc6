import type { Schemas } from '@/api/types';
import { Card, Divider, getAmountColor, KeyFigure, Stat, StatRow } from '@/components';
import { trackRecordText } from '@/i18n/track-record';
import { formatPercent, formatSignedMoney } from '@/lib/format-number';

const text = trackRecordText.realized;

export function RealizedCard({ record }: { record: Schemas['RealizedRecord'] }) {
  return (
    <Card testID={`realized-${record.mode}`}>
      <KeyFigure
        label={text.title}
        mode={record.mode}
        amount={record.realizedPl}
        signed
        caption={record.tradeCount === 0 ? text.noTrades : text.tradeCount(record.tradeCount)}
      />
      {record.winRate !== null && (
        <>
          <Divider />
          <StatRow>
            <Stat
              label={text.winRate}
              value={formatPercent(record.winRate)}
              caption={text.winCount(record.winCount, record.tradeCount)}
            />
            <AverageStat
              label={text.averageGain}
              amount={record.averageGain}
              tradeCount={record.winCount}
            />
            <AverageStat
              label={text.averageLoss}
              amount={record.averageLoss}
              tradeCount={record.lossCount}
            />
          </StatRow>
        </>
      )}
    </Card>
  );
}

type AverageStatProps = { label: string; amount: string | null; tradeCount: number };

function AverageStat({ label, amount, tradeCount }: AverageStatProps) {
  return (
    <Stat
      label={label}
      value={amount === null ? text.noValue : formatSignedMoney(amount)}
      valueColor={amount === null ? 'textSecondary' : getAmountColor(amount)}
      caption={text.sampleSize(tradeCount)}
    />
  );
}
