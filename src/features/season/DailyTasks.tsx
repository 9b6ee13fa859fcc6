import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon, ListGroup, ListRow, SectionHeader, SectionState, Text } from '@/components';
import { seasonText } from '@/i18n/season';
import { useDailyTasks } from '@/query/activity';

type Props = { onShareDay: () => void };
type RowProps = { task: Schemas['DailyTaskResponse']; onPress?: () => void };

const SKELETON_HEIGHT = 189;

function DailyTaskRow({ task, onPress }: RowProps) {
  const title = seasonText.taskTitles[task.kind];
  if (task.done) {
    return (
      <ListRow
        title={title}
        leading={
          <View accessible role="img" aria-label={seasonText.taskDone}>
            <Icon name="check-circle" color="gain" />
          </View>
        }
        trailing={
          <Text variant="label" weight="semibold" color="gain">
            {seasonText.earnedXp(task.xpReward)}
          </Text>
        }
      />
    );
  }
  return (
    <ListRow
      title={title}
      leading={<Icon name="circle" />}
      value={seasonText.taskProgress(task.progress, task.target, task.xpReward)}
      onPress={onPress}
      showChevron={false}
    />
  );
}

export function DailyTasks({ onShareDay }: Props) {
  const navigation = useNavigation();
  const query = useDailyTasks();
  const tasks = query.data?.tasks;
  const actionByKind = {
    open_app: undefined,
    review_signal: () => navigation.navigate('Tabs', { screen: 'Signals' }),
    check_positions: () => navigation.navigate('Tabs', { screen: 'Positions' }),
    share_day: onShareDay,
  };

  return (
    <>
      <SectionHeader
        title={seasonText.dailyTasks}
        detail={
          tasks && seasonText.doneCount(tasks.filter(({ done }) => done).length, tasks.length)
        }
      />
      <SectionState
        query={query}
        skeletonHeight={SKELETON_HEIGHT}
        errorMessage={seasonText.tasksUnavailable}
      >
        {(progress) => (
          <ListGroup>
            {progress.tasks.map((task) => (
              <DailyTaskRow key={task.kind} task={task} onPress={actionByKind[task.kind]} />
            ))}
          </ListGroup>
        )}
      </SectionState>
    </>
  );
}
