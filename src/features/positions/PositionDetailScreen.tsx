import { DetailHeader, QueryState, Screen } from '@/components';
import { positionsText } from '@/i18n/positions';
import type { RootScreenProps } from '@/navigation/routes';
import { usePosition } from '@/query/positions';
import { useConnectivity } from '@/query/use-connectivity';

import { ClosedPosition } from './ClosedPosition';
import { OpenPosition } from './OpenPosition';
import { CHART_HEIGHT } from './PositionChart';
import { PositionFooter } from './PositionFooter';
import { PositionsSkeleton } from './PositionsSkeleton';

export function PositionDetailScreen({ route }: RootScreenProps<'PositionDetail'>) {
  const { positionId } = route.params;
  const query = usePosition(positionId);
  const { isOffline, unreachable } = useConnectivity();
  // An exit is never blocked by a brokerage outage: the server stores it and keeps trying.
  const disabled = isOffline && unreachable !== 'brokerage';

  return (
    // A notification can replace positionId in place; the key closes the previous one's dialogs.
    <Screen
      key={positionId}
      testID="position-detail"
      onRefresh={query.refetch}
      header={
        <DetailHeader
          title={query.data?.symbol ?? positionsText.detailTitle}
          mode={query.data?.mode}
        />
      }
      footer={
        query.data?.state === 'open' && <PositionFooter position={query.data} disabled={disabled} />
      }
    >
      <QueryState query={query} skeleton={<PositionsSkeleton chartHeight={CHART_HEIGHT} />}>
        {(position) =>
          position.state === 'open' ? (
            <OpenPosition position={position} disabled={disabled} />
          ) : (
            <ClosedPosition position={position} />
          )
        }
      </QueryState>
    </Screen>
  );
}
