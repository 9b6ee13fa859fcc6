import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '@/api/types';
import { ListGroup, ListRow, SectionState, Text } from '@/components';
import { usePendingSignals } from '@/features/signals/use-pending-signals';
import { todayText } from '@/i18n/today';
import { formatCountdown, formatUpcomingTime } from '@/lib/format-time';
import { useServerTime } from '@/lib/use-server-time';
import { type Signal, useSignalFeed } from '@/query/signals';
import { getServerTime } from '@/stores/server-clock-store';

const SKELETON_HEIGHT = 66;

function NextExpiry({ signals }: { signals: Signal[] }) {
  const now = useServerTime(1_000);
  const expiresAt = Math.min(...signals.map((signal) => Date.parse(signal.expiresAt)));
  return (
    <Text variant="label" color="textSecondary" tabular>
      {todayText.nextExpiry(signals.length, formatCountdown(expiresAt - now))}
    </Text>
  );
}

function describeEmptyFeed({ market, emptyReason }: Schemas['SignalFeed']): string {
  if (market.isOpen) return emptyReason?.message ?? todayText.scanning;
  return todayText.marketOpens(formatUpcomingTime(market.nextOpenAt, getServerTime()));
}

export function PendingProposals() {
  const navigation = useNavigation();
  const query = useSignalFeed();
  const signals = usePendingSignals();
  const openSignals = () => navigation.navigate('Tabs', { screen: 'Signals' });

  if (signals.length > 0) {
    return (
      <ListGroup tone="accent">
        <ListRow
          icon="zap"
          iconTone="solid"
          title={todayText.pendingProposals(signals.length)}
          subtitle={<NextExpiry signals={signals} />}
          onPress={openSignals}
        />
      </ListGroup>
    );
  }
  return (
    <SectionState
      query={query}
      skeletonHeight={SKELETON_HEIGHT}
      errorMessage={todayText.proposalsUnavailable}
    >
      {(feed) => (
        <ListGroup>
          <ListRow
            icon={feed.market.isOpen ? 'zap' : 'moon'}
            title={todayText.noProposals}
            subtitle={describeEmptyFeed(feed)}
            onPress={openSignals}
          />
        </ListGroup>
      )}
    </SectionState>
  );
}
