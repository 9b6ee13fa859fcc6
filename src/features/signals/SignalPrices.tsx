import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PriceChart, SplitRow, Stat, StatRow, Text } from '@/components';
import { commonText } from '@/i18n/common';
import { signalsText } from '@/i18n/signals';
import { formatMoney, formatPercent } from '@/lib/format-number';
import { formatRecentTime } from '@/lib/format-time';
import type { Signal } from '@/query/signals';
import { useLivePrice } from '@/stores/price-store';
import { getServerTime } from '@/stores/server-clock-store';

type Props = { signal: Signal; chartHeight: number; grows?: boolean };

/** The chart, and under it the entry, the stop and the loss at the stop. */
export function SignalPrices({ signal, chartHeight, grows = false }: Props) {
  const { chart, symbol, entryPrice, stopPrice, lossAtStopFraction } = signal;
  const prices = useMemo(() => chart.map(({ price }) => price), [chart]);

  return (
    <>
      <View style={grows && styles.growing}>
        <PriceChart
          prices={prices}
          height={chartHeight}
          grows={grows}
          label={commonText.priceChart(symbol)}
          entryPrice={entryPrice}
          stopPrice={stopPrice}
        />
        <TimeAxis points={chart} />
      </View>
      <StatRow>
        <EntryStat signal={signal} />
        <Stat
          label={signalsText.stop}
          value={formatMoney(stopPrice)}
          caption={signalsText.stopDistance(formatPercent(signal.stopDistanceFraction, 1))}
        />
        <Stat
          testID="loss-at-stop"
          label={signalsText.lossAtStop}
          value={formatMoney(signal.lossAtStop)}
          caption={
            lossAtStopFraction === null
              ? undefined
              : signalsText.ofEquity(formatPercent(lossAtStopFraction, 1))
          }
        />
      </StatRow>
    </>
  );
}

function TimeAxis({ points }: { points: Signal['chart'] }) {
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  return (
    <SplitRow aria-hidden>
      {endPoints.map(({ at }) => (
        <Text key={at} variant="badge" weight="regular" color="textSecondary">
          {formatRecentTime(at, getServerTime())}
        </Text>
      ))}
    </SplitRow>
  );
}

function EntryStat({ signal }: { signal: Signal }) {
  const lastPrice = useLivePrice(signal.symbol) ?? signal.lastPrice;
  return (
    <Stat
      label={signalsText.entry}
      value={formatMoney(signal.entryPrice)}
      caption={lastPrice === null ? undefined : signalsText.currentPrice(formatMoney(lastPrice))}
    />
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
