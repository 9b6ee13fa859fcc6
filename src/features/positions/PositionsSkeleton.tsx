import { Skeleton, SkeletonList } from '@/components';
import { typography } from '@/theme';

type Props = { chartHeight?: number };

export function PositionsSkeleton({ chartHeight }: Props) {
  return (
    <>
      <Skeleton width="30%" />
      <Skeleton width="50%" height={typography.display.fontSize} />
      {chartHeight !== undefined && <Skeleton height={chartHeight} radius="banner" />}
      <SkeletonList rowCount={3} />
    </>
  );
}
