import { DetailHeader, QueryState, Screen } from '@/components';
import { signalsText } from '@/i18n/signals';
import type { RootScreenProps } from '@/navigation/routes';
import { useSignal } from '@/query/signals';

import { PendingSignalDetail } from './PendingSignalDetail';
import { ReadOnlySignalDetail } from './ReadOnlySignalDetail';
import { SignalCardSkeleton } from './SignalCardSkeleton';
import { useDecidableSignals } from './use-pending-signals';

export function SignalDetailScreen({ route }: RootScreenProps<'SignalDetail'>) {
  const query = useSignal(route.params.signalId);
  const signal = query.data;
  const isDecidable = useDecidableSignals(signal ? [signal] : []).length > 0;
  const header = <DetailHeader title={signalsText.detailTitle} mode={signal?.mode} />;

  if (!signal) {
    return (
      <Screen header={header}>
        <QueryState query={query} skeleton={<SignalCardSkeleton />}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }

  const Detail = isDecidable ? PendingSignalDetail : ReadOnlySignalDetail;
  // A notification can replace signalId in place; the key discards the previous quantity.
  return (
    <Detail
      key={signal.id}
      signal={signal}
      dataUpdatedAt={query.dataUpdatedAt}
      header={header}
      onRefresh={query.refetch}
    />
  );
}
