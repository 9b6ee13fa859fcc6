import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroupItem, ListRow, Text } from '@/components';
import { formatDayLabel, formatTime } from '@/lib/format-time';
import { useServerTime } from '@/lib/use-server-time';
import { spacing } from '@/theme';

import { EventDescription } from './EventDescription';
import { EventIcon } from './EventIcon';
import type { GroupedEvent } from './group-events';

const DAY_LABEL_INTERVAL_MS = 60_000;

function DayHeading({ timestamp }: { timestamp: string }) {
  const now = useServerTime(DAY_LABEL_INTERVAL_MS);
  return (
    <Text variant="label" weight="semibold" color="textSecondary" role="heading" style={styles.day}>
      {formatDayLabel(timestamp, now)}
    </Text>
  );
}

export const EventRow = memo(function EventRow({ event, isFirstOfDay, isLastOfDay }: GroupedEvent) {
  const navigation = useNavigation();
  return (
    <View style={isLastOfDay && styles.lastOfDay}>
      {isFirstOfDay && <DayHeading timestamp={event.at} />}
      <ListGroupItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <ListRow
          testID="event-row"
          leading={<EventIcon event={event} />}
          title={event.summary}
          subtitle={<EventDescription event={event} />}
          value={formatTime(event.at)}
          showChevron={false}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      </ListGroupItem>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { marginBottom: spacing.md },
  lastOfDay: { paddingBottom: spacing.lg },
});
