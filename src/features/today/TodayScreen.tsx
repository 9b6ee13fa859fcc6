import { useQueryClient } from '@tanstack/react-query';

import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  Skeleton,
  SkeletonList,
  TabHeader,
} from '@/components';
import { DailyTasks } from '@/features/season/DailyTasks';
import { SeasonCard } from '@/features/season/SeasonCard';
import { useShareDay } from '@/features/season/use-share-day';
import { BrokeragePrompt } from '@/features/signals/BrokeragePrompt';
import { storyText } from '@/i18n/season';
import { todayText } from '@/i18n/today';
import type { TabScreenProps } from '@/navigation/routes';
import { useActiveConnection, useBrokerConnections } from '@/query/broker';
import { spacing } from '@/theme';

import { CHART_HEIGHT, EquitySummary } from './EquitySummary';
import { PendingProposals } from './PendingProposals';
import { useAccountPolling } from './use-account-polling';

const skeleton = (
  <>
    <Skeleton width="30%" height={spacing.md} />
    <Skeleton width="60%" height={spacing.xxl} />
    <Skeleton width="45%" />
    <Skeleton height={CHART_HEIGHT} radius="banner" />
    <SkeletonList rowCount={1} />
    <SkeletonList rowCount={3} />
  </>
);

export function TodayScreen({ navigation }: TabScreenProps<'Today'>) {
  const queryClient = useQueryClient();
  const connectionsQuery = useBrokerConnections();
  const connection = useActiveConnection();
  const { shareDay, isSharing, offscreenStory } = useShareDay();
  useAccountPolling();

  const settingsButton = (
    <IconButton
      icon="settings"
      label={todayText.settings}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <>
      <Screen
        testID="today-screen"
        header={
          <TabHeader
            title={todayText.title}
            mode={connectionsQuery.data?.activeMode}
            trailing={settingsButton}
          />
        }
        onRefresh={() => queryClient.invalidateQueries()}
      >
        <QueryState query={connectionsQuery} skeleton={skeleton}>
          {() => (
            <>
              <BrokeragePrompt />
              {connection && <EquitySummary connection={connection} />}
              <PendingProposals />
              <DailyTasks onShareDay={shareDay} />
              <SeasonCard />
              <Button
                label={storyText.shareDay}
                icon="share"
                variant="secondary"
                loading={isSharing}
                onPress={shareDay}
              />
              <ListGroup>
                <ListRow
                  icon="bar-chart-2"
                  {...todayText.trackRecord}
                  onPress={() => navigation.navigate('TrackRecord')}
                />
              </ListGroup>
            </>
          )}
        </QueryState>
      </Screen>
      {offscreenStory}
    </>
  );
}
