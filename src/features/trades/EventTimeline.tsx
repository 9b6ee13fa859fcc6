import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, Text } from '@/components';
import { formatDate, formatTime } from '@/lib/format-time';
import { spacing, useTheme } from '@/theme';

import { EventDescription } from './EventDescription';
import { EventIcon } from './EventIcon';

type Props = {
  timeline: Schemas['LogEventResponse'][];
  selectedEvent: Schemas['LogEventResponse'];
};

export function EventTimeline({ timeline, selectedEvent }: Props) {
  const { colors } = useTheme();
  const dates = timeline.map(({ at }) => formatDate(at));
  return (
    <Card testID="event-timeline" style={styles.card}>
      {timeline.map((event, index) => {
        const isLast = index === timeline.length - 1;
        const isFirstOfDay = dates[index] !== dates[index - 1];
        return (
          <View key={event.id} accessible style={styles.step}>
            <View style={styles.rail}>
              <EventIcon event={event} />
              {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
            </View>
            <View style={[styles.description, !isLast && styles.spaced]}>
              <Text weight={event.id === selectedEvent.id ? 'semibold' : 'medium'}>
                {event.summary}
              </Text>
              <EventDescription event={event} />
            </View>
            <Text variant="label" color="textSecondary" align="right" style={styles.time}>
              {formatTime(event.at)}
              {isFirstOfDay && `\n${dates[index]}`}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: spacing.xxs },
  description: { flex: 1 },
  spaced: { paddingBottom: spacing.lg },
  time: { paddingTop: spacing.xxs },
});
