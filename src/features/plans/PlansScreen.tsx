import { DetailHeader, QueryState, Screen, Skeleton, SkeletonCard } from '@/components';
import { plansText } from '@/i18n/plans';
import { usePlanOverview } from '@/query/plans';

import { PlanList } from './PlanList';

const skeleton = (
  <>
    <Skeleton width="75%" />
    <SkeletonCard />
    <SkeletonCard />
    <SkeletonCard />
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
