import type { ReactNode } from 'react';

import { signalsText } from '@/i18n/signals';
import { formatRecentTime } from '@/lib/format-time';
import type { Signal } from '@/query/signals';
import { getServerTime } from '@/stores/server-clock-store';

import { SignalHeading } from './SignalHeading';
import { SignalPrices } from './SignalPrices';

type Props = { signal: Signal; trailing: ReactNode };

const CHART_HEIGHT = 148;

export function SignalOverview({ signal, trailing }: Props) {
  const createdAt = formatRecentTime(signal.createdAt, getServerTime());
  return (
    <>
      <SignalHeading
        title={signalsText.buySymbol(signal.qty, signal.symbol)}
        subtitleParts={[signal.companyName, signal.setupName, createdAt]}
        isSample={signal.isSample}
        trailing={trailing}
      />
      <SignalPrices signal={signal} chartHeight={CHART_HEIGHT} />
    </>
  );
}
