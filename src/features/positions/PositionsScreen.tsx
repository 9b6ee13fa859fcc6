import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { TradingMode } from '@/api/types';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  TabHeader,
} from '@/components';
import { useCheckPositionsTask } from '@/features/season/use-activity-tasks';
import { positionsText } from '@/i18n/positions';
import { useBrokerConnections } from '@/query/broker';
import { useMe } from '@/query/me';
import { type PositionList, usePositions } from '@/query/positions';

import { PositionRow } from './PositionRow';
import { PositionsSkeleton } from './PositionsSkeleton';
import { ProtectionSummary } from './ProtectionSummary';
import { UnrealizedTotal } from './UnrealizedTotal';

const { empty: emptyText, otherMode: otherModeText } = positionsText;

export function PositionsScreen() {
  const activeMode = useBrokerConnections().data?.activeMode;
  const otherMode = activeMode === 'live' ? 'paper' : 'live';
  const [selectedMode, setSelectedMode] = useState<TradingMode | null>(null);
  const showsOtherMode = selectedMode === otherMode;
  const query = usePositions(showsOtherMode ? otherMode : undefined);
  useCheckPositionsTask();
  // Caches the plan, which Position Detail needs in order to open while offline.
  useMe();

  return (
    <Screen
      testID="positions-screen"
      onRefresh={query.refetch}
      header={
        <TabHeader
          title={positionsText.title}
          mode={showsOtherMode ? otherMode : (query.data?.mode ?? activeMode)}
        />
      }
      footer={
        showsOtherMode &&
        activeMode && (
          <Button
            label={otherModeText.back(activeMode)}
            variant="secondary"
            onPress={() => setSelectedMode(null)}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<PositionsSkeleton />}>
        {(list) => (
          <>
            <OpenPositions list={list} />
            {!showsOtherMode && list.otherModeOpenCount > 0 && (
              <ListGroup>
                <ListRow
                  icon="layers"
                  iconTone={otherMode === 'live' ? 'warning' : 'accent'}
                  title={otherModeText.openCount(list.otherModeOpenCount, otherMode)}
                  subtitle={otherModeText.hint}
                  onPress={() => setSelectedMode(otherMode)}
                />
              </ListGroup>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function OpenPositions({ list }: { list: PositionList }) {
  const navigation = useNavigation();

  if (list.positions.length === 0) {
    return (
      <EmptyState
        icon="pie-chart"
        title={emptyText.title}
        message={emptyText.message}
        action={{
          label: emptyText.action,
          onPress: () => navigation.navigate('Tabs', { screen: 'Signals' }),
        }}
      />
    );
  }
  return (
    <>
      <UnrealizedTotal positions={list.positions} />
      <ProtectionSummary list={list} />
      <ListGroup>
        {list.positions.map((position) => (
          <PositionRow key={position.id} position={position} />
        ))}
      </ListGroup>
    </>
  );
}
