import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { getAmountColor, PriceChart, SignedAmount, Skeleton, Text } from '@/components';
import { todayText } from '@/i18n/today';
import { formatMoney } from '@/lib/format-number';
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

  return (
    <View>
      <Text variant="label" color="textSecondary">
        {todayText.equity}
      </Text>
      <Text variant="display" tabular numberOfLines={1} adjustsFontSizeToFit testID="equity">
        {formatMoney((scrubbedPoint ?? account).equity)}
      </Text>
      {scrubbedPoint ? (
        <Text color="textSecondary">{formatRecentTime(scrubbedPoint.at, getServerTime())}</Text>
      ) : (
        <Text color="textSecondary">
          <SignedAmount
            amount={account.todayPl}
            fraction={account.todayPlPercent / 100}
            weight="semibold"
          />{' '}
          {todayText.today}
        </Text>
      )}
      {history.isLoading && <Skeleton height={CHART_HEIGHT} radius="banner" />}
      {points.length > 1 && (
        <PriceChart
          prices={points.map((point) => point.equity)}
          height={CHART_HEIGHT}
          label={todayText.equityChart}
          color={getAmountColor(account.todayPl)}
          onScrub={setScrubIndex}
        />
      )}
    </View>
  );
}
