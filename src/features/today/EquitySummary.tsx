import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { getAmountColor, KeyFigure, PriceChart, SignedAmount, Skeleton } from '@/components';
import { todayText } from '@/i18n/today';
import { formatRecentTime } from '@/lib/format-time';
import { useBrokerAccount, useEquityHistory } from '@/query/broker';
import { getServerTime } from '@/stores/server-clock-store';

type Account = Schemas['BrokerageAccount'];
type Props = { connection: Account };

export const CHART_HEIGHT = 100;

/** fetchedAccount can be older than connection, or cached from before a mode switch. */
function selectLatestFigures(connection: Account, fetchedAccount: Account | undefined): Account {
  if (fetchedAccount?.connectionId !== connection.connectionId) return connection;
  const isOlder = Date.parse(fetchedAccount.syncedAt) < Date.parse(connection.syncedAt);
  return isOlder ? connection : fetchedAccount;
}

export function EquitySummary({ connection }: Props) {
  const account = selectLatestFigures(connection, useBrokerAccount().data);
  const history = useEquityHistory(connection);
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const points = history.data?.points ?? [];
  const scrubbedPoint = scrubIndex === null ? undefined : points[scrubIndex];
  const changeColor = getAmountColor(account.todayPl);
  const todayChange = (
    <>
      <SignedAmount
        amount={account.todayPl}
        fraction={account.todayPlPercent / 100}
        weight="semibold"
      />{' '}
      {todayText.today}
    </>
  );

  return (
    <View>
      <KeyFigure
        testID="equity"
        label={todayText.equity}
        amount={(scrubbedPoint ?? account).equity}
        caption={scrubbedPoint ? formatRecentTime(scrubbedPoint.at, getServerTime()) : todayChange}
      />
      {history.isLoading && <Skeleton height={CHART_HEIGHT} radius="banner" />}
      {points.length > 1 && (
        <PriceChart
          prices={points.map((point) => point.equity)}
          height={CHART_HEIGHT}
          label={todayText.equityChart}
          color={changeColor === 'text' ? 'textSecondary' : changeColor}
          onScrub={setScrubIndex}
        />
      )}
    </View>
  );
}
