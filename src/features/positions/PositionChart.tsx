import { useMemo, useState } from 'react';

import {
  getAmountColor,
  KeyFigure,
  PriceChart,
  SectionState,
  SegmentedControl,
  SignedAmount,
} from '@/components';
import { commonText } from '@/i18n/common';
import { positionsText } from '@/i18n/positions';
import { formatRecentTime } from '@/lib/format-time';
import { type ChartRange, type Position, usePriceHistory } from '@/query/positions';
import { getServerTime } from '@/stores/server-clock-store';

import { computeUnrealizedPl, useLastPrice } from './valuation';

type Props = { position: Position };

export const CHART_HEIGHT = 220;

const RANGES: ChartRange[] = ['1h', '1d', '1w', 'since_entry'];
const RANGE_OPTIONS = RANGES.map((value) => ({ value, label: positionsText.ranges[value] }));

/** The price and P/L above the chart follow the finger while it scrubs. */
export function PositionChart({ position }: Props) {
  const [range, setRange] = useState<ChartRange>('1d');
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const historyQuery = usePriceHistory(position.id, range);
  const points = historyQuery.data?.points;
  const lastPrice = useLastPrice(position);
  const prices = useMemo(
    () => [...(points ?? []).map(({ price }) => price), lastPrice],
    [points, lastPrice],
  );
  const scrubbedPoint = scrubIndex === null ? undefined : points?.[scrubIndex];
  const price = scrubbedPoint?.price ?? lastPrice;

  return (
    <>
      <KeyFigure
        testID="position-price"
        label={position.companyName}
        amount={price}
        caption={
          <>
            <SignedAmount
              weight="semibold"
              amount={computeUnrealizedPl(position, price)}
              fraction={Number(price) / Number(position.avgEntry) - 1}
            />{' '}
            {scrubbedPoint
              ? formatRecentTime(scrubbedPoint.at, getServerTime())
              : positionsText.sinceEntry}
          </>
        }
      />
      <SectionState
        query={historyQuery}
        skeletonHeight={CHART_HEIGHT}
        errorMessage={positionsText.chartFailed}
      >
        {() => (
          <PriceChart
            prices={prices}
            height={CHART_HEIGHT}
            label={commonText.priceChart(position.symbol)}
            color={getAmountColor(computeUnrealizedPl(position, lastPrice))}
            entryPrice={position.avgEntry}
            stopPrice={position.protection === 'unprotected' ? null : position.stopPrice}
            onScrub={setScrubIndex}
          />
        )}
      </SectionState>
      <SegmentedControl
        label={positionsText.chartRange}
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
      />
    </>
  );
}
