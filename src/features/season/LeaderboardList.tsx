import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '@/api/types';
import { EmptyState, ListGroup } from '@/components';
import { seasonText } from '@/i18n/season';

import { LeaderboardRow } from './LeaderboardRow';

type Props = { leaderboard: Schemas['Leaderboard'] };

export function LeaderboardList({ leaderboard: { entries, ownEntry } }: Props) {
  const navigation = useNavigation();

  if (entries.length === 0) {
    const { title, message, action } = seasonText.emptyLeaderboard;
    const openToday = () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    return (
      <EmptyState
        icon="award"
        title={title}
        message={message}
        action={{ label: action, onPress: openToday }}
      />
    );
  }
  return (
    <ListGroup testID="leaderboard">
      {entries.map((entry) => (
        <LeaderboardRow key={entry.rank} entry={entry} isOwn={entry.rank === ownEntry.rank} />
      ))}
    </ListGroup>
  );
}
