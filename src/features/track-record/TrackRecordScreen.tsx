import { useState } from 'react';

import {
  DetailHeader,
  QueryState,
  Screen,
  SegmentedControl,
  SkeletonCard,
  SkeletonList,
} from '@/components';
import { trackRecordText } from '@/i18n/track-record';
import type { RootScreenProps } from '@/navigation/routes';
import { useTrackRecord } from '@/query/track-record';

import { EngineResults } from './EngineResults';
import { UserResults } from './UserResults';

const VIEW_OPTIONS = [
  { value: 'user', label: trackRecordText.views.user },
  { value: 'engine', label: trackRecordText.views.engine },
] as const;

const skeleton = (
  <>
    <SkeletonCard />
    <SkeletonList rowCount={3} />
  </>
);

export function TrackRecordScreen({ route }: RootScreenProps<'TrackRecord'>) {
  const selectedSetup = route.params?.setup;
  const [view, setView] = useState<'user' | 'engine'>(selectedSetup ? 'engine' : 'user');
  const query = useTrackRecord();

  return (
    <Screen
      header={<DetailHeader title={trackRecordText.title} />}
      onRefresh={query.refetch}
      testID="track-record-screen"
    >
      <SegmentedControl
        label={trackRecordText.viewLabel}
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      <QueryState query={query} skeleton={skeleton}>
        {(trackRecord) =>
          view === 'user' ? (
            <UserResults trackRecord={trackRecord} onShowEngine={() => setView('engine')} />
          ) : (
            <EngineResults trackRecord={trackRecord} selectedSetup={selectedSetup} />
          )
        }
      </QueryState>
    </Screen>
  );
}
