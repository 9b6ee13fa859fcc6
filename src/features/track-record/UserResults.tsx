import { EmptyState, ListGroup, SectionHeader } from '@/components';
import { trackRecordText as text } from '@/i18n/track-record';
import type { TrackRecord } from '@/query/track-record';

import { RealizedCard } from './RealizedCard';
import { RecordRow } from './RecordRow';
import { HypotheticalNotice } from './HypotheticalNotice';

type Props = { trackRecord: TrackRecord; onShowEngine: () => void };

export function UserResults({ trackRecord, onShowEngine }: Props) {
  const { activeMode, realized, decisions } = trackRecord;
  const hasResults =
    realized.some((record) => record.tradeCount > 0) ||
    decisions.some(({ record }) => record.sampleSize > 0);

  if (!hasResults) {
    return (
      <EmptyState
        icon="bar-chart-2"
        title={text.empty.title}
        message={text.empty.message}
        action={{ label: text.empty.action, onPress: onShowEngine }}
      />
    );
  }

  const visibleRecords = [
    ...realized.filter((record) => record.mode === activeMode),
    ...realized.filter((record) => record.mode !== activeMode && record.tradeCount > 0),
  ];
  return (
    <>
      {visibleRecords.map((record) => (
        <RealizedCard key={record.mode} record={record} />
      ))}
      <SectionHeader title={text.decisions.title} badge={text.hypothetical} />
      <ListGroup>
        {decisions.map(({ decision, record }) => (
          <RecordRow
            key={decision}
            title={text.decisions.names[decision]}
            record={record}
            testID={`decision-${decision}`}
          />
        ))}
      </ListGroup>
      <HypotheticalNotice />
    </>
  );
}
