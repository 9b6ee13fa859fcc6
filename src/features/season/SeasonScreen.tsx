import { View } from 'react-native';

import {
  DetailHeader,
  ListGroup,
  QueryState,
  Screen,
  SectionHeader,
  SectionState,
  Skeleton,
  SkeletonCard,
  SkeletonList,
  Text,
} from '@/components';
import { seasonText } from '@/i18n/season';
import { useLeaderboard, useSeason } from '@/query/activity';
import { spacing } from '@/theme';

import { formatCalendarDate } from './format-calendar-date';
import { LeaderboardList } from './LeaderboardList';
import { LeaderboardRow } from './LeaderboardRow';
import { TierCard } from './TierCard';

const LEADERBOARD_SKELETON_HEIGHT = 280;

const skeleton = (
  <>
    <Skeleton width="55%" height={spacing.xxl} />
    <Skeleton width="85%" height={spacing.md} />
    <SkeletonCard />
    <SkeletonList />
  </>
);

export function SeasonScreen() {
  const seasonQuery = useSeason();
  const leaderboardQuery = useLeaderboard();
  const ownEntry = seasonQuery.data && (leaderboardQuery.data ?? seasonQuery.data).ownEntry;

  return (
    <Screen
      header={<DetailHeader title={seasonText.title} />}
      onRefresh={() => Promise.all([seasonQuery.refetch(), leaderboardQuery.refetch()])}
      footer={
        ownEntry && (
          <ListGroup tone="accent" testID="own-rank">
            <LeaderboardRow entry={{ ...ownEntry, displayName: seasonText.you }} isOwn />
          </ListGroup>
        )
      }
    >
      <QueryState query={seasonQuery} skeleton={skeleton}>
        {(season) => (
          <>
            <View>
              <Text variant="headline" role="heading">
                {season.name}
              </Text>
              <Text variant="label" color="textSecondary">
                {seasonText.subtitle(formatCalendarDate(season.lastDay))}
              </Text>
            </View>
            <TierCard season={season} />
            <SectionHeader title={seasonText.leaderboard} />
            <SectionState
              query={leaderboardQuery}
              skeletonHeight={LEADERBOARD_SKELETON_HEIGHT}
              errorMessage={seasonText.leaderboardUnavailable}
            >
              {(leaderboard) => <LeaderboardList leaderboard={leaderboard} />}
            </SectionState>
            <Text variant="label" color="textSecondary" align="center">
              {seasonText.rules}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
