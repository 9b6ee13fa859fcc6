import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, KeyFigure, ListGroup, ListRow, SectionHeader, Text } from '@/components';
import { tradesText } from '@/i18n/trades';
import { formatDateTime } from '@/lib/format-time';

import { EventReasoning } from './EventReasoning';
import { EventTimeline } from './EventTimeline';

type Props = { detail: Schemas['EventDetail']; onReportProblem: () => void };

export function EventOverview({ detail, onReportProblem }: Props) {
  const { event, timeline, signal, positionId, realizedPl } = detail;
  const navigation = useNavigation();
  const text = tradesText.detail;
  return (
    <>
      <View>
        <Text variant="headline" role="heading">
          {event.summary}
        </Text>
        <Text color="textSecondary">{`${formatDateTime(event.at)} · ${event.detail}`}</Text>
      </View>
      {realizedPl !== null && (
        <Card>
          <KeyFigure label={text.realizedPl} amount={realizedPl} signed testID="realized-pl" />
        </Card>
      )}
      {signal && (
        <>
          <SectionHeader title={text.timeline} />
          <EventTimeline timeline={timeline} selectedEvent={event} />
          <SectionHeader title={text.reasoning} />
          <EventReasoning signal={signal} />
        </>
      )}
      <ListGroup>
        {signal && (
          <ListRow
            icon="zap"
            title={text.viewProposal}
            onPress={() => navigation.navigate('SignalDetail', { signalId: signal.id })}
          />
        )}
        {positionId !== null && (
          <ListRow
            icon="pie-chart"
            title={text.viewPosition}
            onPress={() => navigation.navigate('PositionDetail', { positionId })}
          />
        )}
        <ListRow icon="flag" title={tradesText.report.title} onPress={onReportProblem} />
      </ListGroup>
    </>
  );
}
