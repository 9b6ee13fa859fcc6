import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Banner, EmptyState, type IconName, Text } from '@/components';
import { signalsText } from '@/i18n/signals';
import { formatRecentTime, formatUpcomingTime } from '@/lib/format-time';
import { useActiveConnection } from '@/query/broker';
import type { SignalFeed } from '@/query/signals';
import { getServerTime } from '@/stores/server-clock-store';
import { spacing, type Tone } from '@/theme';

type Props = { feed: SignalFeed };
type ReasonDisplay = { icon: IconName; tone: Tone; route?: keyof typeof ACTION_LABEL_BY_ROUTE };

const { empty: text } = signalsText;

const ACTION_LABEL_BY_ROUTE = {
  Limits: text.openLimits,
  Plans: text.openPlans,
  Settings: text.openSettings,
};

const DISPLAY_BY_REASON: Record<Schemas['BlockCode'], ReasonDisplay | null> = {
  // The title and BrokeragePrompt already state these two reasons.
  market_closed: null,
  reconnect_required: null,
  market_opening: { icon: 'sunrise', tone: 'neutral' },
  market_closing: { icon: 'sunset', tone: 'neutral' },
  delayed_data: { icon: 'clock', tone: 'warning' },
  buying_halted: { icon: 'pause-circle', tone: 'warning' },
  paused: { icon: 'pause-circle', tone: 'warning', route: 'Limits' },
  daily_loss_limit: { icon: 'shield', tone: 'warning', route: 'Limits' },
  position_limit: { icon: 'layers', tone: 'accent', route: 'Limits' },
  outside_schedule: { icon: 'calendar', tone: 'accent', route: 'Limits' },
  symbol_muted: { icon: 'bell-off', tone: 'neutral', route: 'Limits' },
  live_trading_locked: { icon: 'lock', tone: 'warning', route: 'Settings' },
  quota_reached: { icon: 'lock', tone: 'accent', route: 'Plans' },
  symbol_held: { icon: 'pie-chart', tone: 'neutral' },
  share_too_expensive: { icon: 'dollar-sign', tone: 'neutral' },
};

export function NoProposals({ feed }: Props) {
  const navigation = useNavigation();
  const connection = useActiveConnection();
  const { market, emptyReason } = feed;
  const display = emptyReason && DISPLAY_BY_REASON[emptyReason.code];
  const route = display?.route;
  const action = route
    ? { label: ACTION_LABEL_BY_ROUTE[route], onPress: () => navigation.navigate(route) }
    : {
        label: text.reviewTrades,
        onPress: () => navigation.navigate('Tabs', { screen: 'Trades' }),
      };

  if (!market.isOpen) {
    const nextOpen = text.nextOpen(formatUpcomingTime(market.nextOpenAt, getServerTime()));
    const message = connection ? `${nextOpen} ${text.stopsRemain}` : nextOpen;
    return <EmptyState icon="moon" title={text.closedTitle} message={message} action={action} />;
  }

  return (
    <>
      {display && (
        <Banner
          icon={display.icon}
          tone={display.tone}
          message={emptyReason.message}
          testID="empty-reason"
        />
      )}
      <EmptyState icon="activity" title={text.title} message={text.message} action={action}>
        <ScanSummary feed={feed} />
      </EmptyState>
    </>
  );
}

function ScanSummary({ feed: { lastScanAt, scannedSymbolCount, quota } }: Props) {
  return (
    <View style={styles.summary}>
      {lastScanAt !== null && (
        <Text variant="label" color="textSecondary" align="center">
          {text.lastScan(formatRecentTime(lastScanAt, getServerTime()), scannedSymbolCount)}
        </Text>
      )}
      {quota && (
        <Text variant="label" color="textSecondary" align="center">
          {text.quotaUsage(quota.usedCount, quota.limit)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
});
