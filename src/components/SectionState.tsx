import type { ReactNode } from 'react';

import { commonText } from '@/i18n/common';

import { Banner } from './Banner';
import { Skeleton } from './Skeleton';

type Props<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  skeletonHeight: number;
  errorMessage: string;
  children: (data: Data) => ReactNode;
};

/** Renders a secondary query in place, so that its failure leaves the rest of the screen usable. */
export function SectionState<Data>({ query, skeletonHeight, errorMessage, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeleton height={skeletonHeight} radius="card" />;
  return (
    <Banner
      tone="loss"
      message={errorMessage}
      action={{ label: commonText.retry, onPress: () => void query.refetch() }}
    />
  );
}
