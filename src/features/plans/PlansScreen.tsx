import { DetailHeader, QueryState, Screen, Skeleton } from '@/components';
import { plansText } from '@/i18n/plans';
import { usePlanOverview } from '@/query/plans';

import { PlanList } from './PlanList';

const CARD_SKELETON_HEIGHT = 168;

const skeleton = (
  <>
    <Skeleton width="75%" />
    <Skeleton height={CARD_SKELETON_HEIGHT} radius="card" />
    <Skeleton height={CARD_SKELETON_HEIGHT} radius="card" />
    <Skeleton height={CARD_SKELETON_HEIGHT} radius="card" />
  </>
);

export function PlansScreen() {
  const query = usePlanOverview();
  return (
    <Screen header={<DetailHeader title={plansText.title} />} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={skeleton}>
        {(overview) => <PlanList overview={overview} />}
      </QueryState>
    </Screen>
  );
}
